import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.evenweek';
const BRAND_COLOR = '#064E59';
const WIDGET = {
  name: 'DoseWidget',
  title: 'Next dose',
  description: 'See your countdown and log a dose in one tap.',
};
const MICROPHONE_PERMISSION =
  'Evenweek uses the microphone during a call, so that Nora can hear you.';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** Google returns to the iOS app through a URL scheme: its client id with the parts reversed. */
function createGoogleSignInPlugins(iosClientId: string | undefined): Plugins {
  // The plugin also prepares the Podfile for the library, which is linked with or without a client id.
  const clientId = iosClientId || 'evenweek-unconfigured.apps.googleusercontent.com';
  return [
    ['react-native-nitro-google-signin', { iosUrlScheme: clientId.split('.').reverse().join('.') }],
  ];
}

const surfacePlugins: Plugins = [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APP_ID}.widget`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: [
        {
          name: WIDGET.name,
          displayName: WIDGET.title,
          description: WIDGET.description,
          supportedFamilies: ['systemMedium', 'systemSmall'],
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: [
        '../node_modules/@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
        '../node_modules/@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf',
      ],
      widgets: [
        {
          name: WIDGET.name,
          label: WIDGET.title,
          description: WIDGET.description,
          previewImage: '../mobile/assets/widget-preview.png',
          minWidth: '160dp',
          minHeight: '150dp',
          targetCellWidth: 4,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          // The shortest period that Android allows.
          updatePeriodMillis: 30 * 60 * 1000,
        },
      ],
    },
  ],
  ['@bacons/apple-targets', { root: '../mobile/targets' }],
  '../mobile/plugins/withSiriIntent.js',
  '../mobile/plugins/withAssistantShortcut.js',
];

// Paths start at the parent directory so that they also resolve from dev/, which shares this file.
const config: ExpoConfig = {
  name: 'Evenweek',
  slug: 'evenweek',
  version: '1.0.0',
  scheme: 'evenweek',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: '../mobile/assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The first version with buttons in widgets.
    deploymentTarget: '17.0',
    supportsTablet: false,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: '../mobile/assets/adaptive-icon.png',
      monochromeImage: '../mobile/assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Modifications run in reverse order, so this one sees what the others added.
    '../mobile/plugins/withoutUnusedCapabilities.js',
    'expo-router',
    'expo-font',
    'expo-sqlite',
    'expo-localization',
    'expo-apple-authentication',
    'expo-mail-composer',
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: '../mobile/assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#07171B' },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Evenweek uses the camera to photograph your plate and estimate its protein and fibre.',
        photosPermission:
          'Evenweek uses the photo you choose to estimate a meal’s protein and fibre.',
        // false would block the microphone for calls too.
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-notifications', { icon: '../mobile/assets/notification-icon.png', color: BRAND_COLOR }],
    ...createGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ...surfacePlugins,
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  experiments: { reactCompiler: true },
};

export default config;
