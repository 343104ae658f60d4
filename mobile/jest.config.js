const preset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'lucide-react-native',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  globalSetup: './test/globalSetup.js',
  testTimeout: 90_000,
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1500MB',
};
