const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes what library plugins add unconditionally: push notifications, Live Activities and background
 * fetch. The app's notifications are all local.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    delete mod.modResults.UIBackgroundModes;
    // Prebuild applies the development client's plugin wherever the workspace makes it resolvable.
    if (!mod.plugins.includes('expo-dev-client')) {
      delete mod.modResults.NSLocalNetworkUsageDescription;
      delete mod.modResults.NSBonjourServices;
    }
    return mod;
  });
};
