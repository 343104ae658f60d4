import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeSql: (sql: string, params: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  openDatabase: (fileName: string) => Promise<SqlConnection>;
  deleteDatabase: (fileName: string) => Promise<void>;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface Locale {
  getTimeZone: () => string;
  /** Returns an ISO 3166-1 alpha-2 code. */
  getRegion: () => string | null;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  scheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}

export interface CoreServices {
  /** Its `baseURL` is the server's address. */
  http: AxiosInstance;
  sqlite: Sqlite;
  secureStorage: SecureStorage;
  network: Network;
  locale: Locale;
  DatePicker: ComponentType<DatePickerProps>;
  shareText: (text: string) => Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openAppSettings: () => Promise<void>;
  /** Opens a web, tel: or sms: address. */
  openUrl: (url: string) => Promise<void>;
}
