import { addEventListener } from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { Linking, Share } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';
import { createHttpClient } from './http';
import { expoLocale } from './locale';
import { expoSqlite } from './sqlite';
import type { CoreServices } from './types';

// Background tasks read the session while the phone is locked.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createDeviceCoreServices(apiUrl: string): CoreServices {
  return {
    http: createHttpClient(apiUrl),
    sqlite: expoSqlite,
    locale: expoLocale,
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      deleteItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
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
