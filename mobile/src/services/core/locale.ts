import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from './types';

export const expoLocale: Locale = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  // A region can also be a numeric area, such as 419 for Latin America.
  getRegion: () => getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? null,
};
