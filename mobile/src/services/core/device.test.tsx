import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from './DeviceDatePicker';
import { expoSecureStorage } from './secureStorage';

const mockFileNames = new Set();
const mockKeychain = new Map();

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: function File(_directory, name) {
    return { exists: mockFileNames.has(name), create: () => mockFileNames.add(name) };
  },
}));

test('a stored secret is read back', async () => {
  await expoSecureStorage.setItem('session', 'token');

  expect(await expoSecureStorage.getItem('session')).toBe('token');
});

test('a secret from an earlier installation is not read', async () => {
  await expoSecureStorage.setItem('session', 'token');

  mockFileNames.clear();

  expect(await expoSecureStorage.getItem('session')).toBeNull();
});

test('a re-render does not reopen the Android date dialog', () => {
  const createPicker = () => (
    <AndroidDatePicker mode="time" value={new Date()} onChange={jest.fn()} onClose={jest.fn()} />
  );
  const { rerender } = render(createPicker());

  rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
