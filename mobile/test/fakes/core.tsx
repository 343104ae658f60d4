import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { CoreServices, DatePickerProps } from '@/services/core/types';

import { createMemorySqlite, type MemorySqlite } from '../sqlJs';
import { createFakeHttp, type FakeHttp } from './http';

export interface FakeCoreServices extends CoreServices, FakeHttp {
  sqlite: MemorySqlite;
  setIsOnline: (isOnline: boolean) => void;
  setTimeZone: (timeZone: string) => void;
}

/** Takes "2027-01-11" or "09:30" through `fireEvent.changeText`. */
function FakeDatePicker({ mode, accessibilityLabel, onChange }: DatePickerProps): ReactNode {
  return (
    <TextInput
      accessibilityLabel={`${accessibilityLabel} picker`}
      onChangeText={(text) =>
        onChange(new Date(mode === 'date' ? `${text}T12:00` : `2000-01-01T${text}`))
      }
    />
  );
}

export function createFakeCoreServices(): FakeCoreServices {
  const secureItems = new Map<string, string>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let timeZone = 'UTC';
  return {
    ...createFakeHttp(() => isOnline),
    sqlite: createMemorySqlite(),
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    locale: { getTimeZone: () => timeZone, getRegion: () => 'DE' },
    DatePicker: FakeDatePicker,
    shareText: jest.fn(async () => undefined),
    openAppSettings: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    setIsOnline(value) {
      isOnline = value;
      for (const listener of networkListeners) listener(value);
    },
    setTimeZone(value) {
      timeZone = value;
    },
  };
}
