import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

// Background tasks read the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain persists after an uninstall. This empty file does not, so it marks the current installation's items. */
function getMarkerFile(key: string): File {
  return new File(Paths.document, `${key}.marker`);
}

export const expoSecureStorage: SecureStorage = {
  async getItem(key) {
    return getMarkerFile(key).exists ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    const markerFile = getMarkerFile(key);
    if (!markerFile.exists) markerFile.create();
  },
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
