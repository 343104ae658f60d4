import { showToast } from '@/design';
import { createHttpClient } from '@/services/core/http';
import { expoLocale } from '@/services/core/locale';
import { expoSqlite } from '@/services/core/sqlite';
import type { CoreServices } from '@/services/core/types';

import { BrowserDatePicker } from './BrowserDatePicker';

export function createStandInCoreServices(apiUrl: string): CoreServices {
  return {
    http: createHttpClient(apiUrl),
    sqlite: expoSqlite,
    locale: expoLocale,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    network: {
      subscribe(listener) {
        const controller = new AbortController();
        for (const eventName of ['online', 'offline'])
          window.addEventListener(eventName, () => listener(navigator.onLine), {
            signal: controller.signal,
          });
        listener(navigator.onLine);
        return () => controller.abort();
      },
    },
    DatePicker: BrowserDatePicker,
    async shareText(text) {
      await navigator.clipboard.writeText(text);
      showToast({ message: 'Copied. On a phone, the share sheet opens.' });
    },
    openAppSettings: async () => showToast({ message: 'On a phone, the app’s settings open.' }),
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  };
}
