import { expect, test } from 'vitest';

import {
  addDaysToDate,
  countDaysBetween,
  formatLocalDate,
  formatRelativeDate,
  getInstantMs,
  getLocalDate,
  getLocalTime,
  isValidTimeZone,
} from '.';

test('an instant belongs to the date in the given zone', () => {
  expect(getLocalDate(Date.parse('2026-07-11T03:30Z'), 'America/Los_Angeles')).toBe('2026-07-10');
});

test('midnight is 00:00 of the new date', () => {
  const atMs = Date.parse('2026-07-10T18:30Z');

  expect([getLocalDate(atMs, 'Asia/Kolkata'), getLocalTime(atMs, 'Asia/Kolkata')]).toEqual([
    '2026-07-11',
    '00:00',
  ]);
});

test('a local time uses the offset of its own date', () => {
  expect(getInstantMs('2026-03-30', '20:00', 'Europe/Stockholm')).toBe(
    Date.parse('2026-03-30T18:00Z'),
  );
});

test('a time skipped by daylight saving moves forward', () => {
  expect(getLocalTime(getInstantMs('2024-03-31', '02:30', 'Europe/Berlin'), 'Europe/Berlin')).toBe(
    '03:30',
  );
});

test('a time repeated by daylight saving is its first occurrence', () => {
  expect(getInstantMs('2024-10-27', '02:30', 'Europe/Berlin')).toBe(
    Date.parse('2024-10-27T00:30Z'),
  );
});

test('adding days crosses a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('days are counted whole across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('a date is formatted as that date', () => {
  expect(formatLocalDate('2026-08-26', 'd MMMM')).toBe('26 August');
});

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-10', 'yesterday'],
  ['2027-01-16', 'Saturday'],
  ['2027-01-18', '18 Jan'],
  ['2026-12-21', '21 Dec 2026'],
])('%s is "%s" on Monday 11 January 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});

test('an unknown time zone is invalid', () => {
  expect(isValidTimeZone('Mars/Olympus')).toBe(false);
});
