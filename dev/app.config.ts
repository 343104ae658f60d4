import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../mobile/app.config';

const config: ExpoConfig = {
  ...appConfig,
  name: 'Evenweek Dev',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../mobile/assets/splash-icon.png' },
  plugins: [...(appConfig.plugins ?? []), 'expo-dev-client'],
};

export default config;
