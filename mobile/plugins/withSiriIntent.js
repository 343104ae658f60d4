const { readFileSync } = require('node:fs');

const { IOSConfig } = require('expo/config-plugins');

/** Adds the App Intent to the phone app's target. */
module.exports = function withSiriIntent(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'LogDoseIntent.swift',
    contents: readFileSync(require.resolve('../targets/siri/LogDoseIntent.swift'), 'utf8'),
    overwrite: true,
  });
};
