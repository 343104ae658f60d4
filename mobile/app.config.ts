import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Evenweek',
  slug: 'evenweek',
  version: '1.0.0',
  scheme: 'evenweek',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  // Paths start at the parent directory so that they also resolve from dev/, which shares this file.
  icon: '../mobile/assets/icon.png',
  ios: {
    bundleIdentifier: 'app.evenweek',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.evenweek',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: '../mobile/assets/adaptive-icon.png',
      monochromeImage: '../mobile/assets/monochrome-icon.png',
      backgroundColor: '#064E59',
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: '../mobile/assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#064E59',
        dark: { backgroundColor: '#07171B' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
