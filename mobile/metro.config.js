const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel's module transform assigns exports, where the experimental one adds a getter for each.
    experimentalImportSupport: false,
    // A module is evaluated on its first use, not at launch.
    inlineRequires: true,
  },
});

module.exports = config;
