import { addEventListener } from '@react-native-community/netinfo';
import { Linking, Share } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';
import { createHttpClient } from './http';
import { expoLocale } from './locale';
import { expoSecureStorage } from './secureStorage';
import { expoSqlite } from './sqlite';
import type { CoreServices } from './types';

export function createDeviceCoreServices(apiUrl: string): CoreServices {
  return {
    http: createHttpClient(apiUrl),
    sqlite: expoSqlite,
    locale: expoLocale,
    secureStorage: expoSecureStorage,
    network: {
      subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
    },
    DatePicker: DeviceDatePicker,
    async shareText(message) {
      await Share.share({ message });
    },
    openAppSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
