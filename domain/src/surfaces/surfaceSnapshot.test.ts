import { expect, test } from 'vitest';

import {
  buildSurfaceSnapshot,
  createSignedOutSnapshot,
  findSurfaceEntry,
  type SurfaceSnapshotInput,
} from './surfaceSnapshot';
import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import { DAY_MS, HOUR_MS } from '../time';

const MONDAY_MS = Date.parse('2027-01-11T09:00Z');
const WEDNESDAY_MS = MONDAY_MS + 2 * DAY_MS;
const HISTORY = {
  medications: [buildMedication()],
  titrationSteps: [],
  doses: [buildDoseLog({ takenAtMs: MONDAY_MS })],
};

function buildSnapshot(overrides: Partial<SurfaceSnapshotInput> = {}) {
  return buildSurfaceSnapshot({
    accountId: 'account',
    history: HISTORY,
    proteinTodayG: 45,
    proteinTargetG: 90,
    hasPendingDose: false,
    nowMs: WEDNESDAY_MS,
    timeZone: 'UTC',
    ...overrides,
  });
}

test('the current entry has the countdown, next site, protein and amount', () => {
  expect(findSurfaceEntry(buildSnapshot(), WEDNESDAY_MS)).toMatchObject({
    headline: 'Next shot in 5 days',
    detail: 'Mounjaro 5 mg · Monday',
    site: 'Abdomen, right',
    protein: '45 of 90 g protein',
    proteinFraction: 0.5,
    buttonLabel: 'Log 5 mg',
  });
});

test.each([
  [4, 'Next shot tomorrow'],
  [5, 'Shot due today'],
  [7, 'Due since Monday'],
  [15, 'Out of date'],
])('%i days later, without the app, it reads "%s"', (dayCount, headline) => {
  expect(findSurfaceEntry(buildSnapshot(), WEDNESDAY_MS + dayCount * DAY_MS).headline).toBe(
    headline,
  );
});

test('protein resets at the member’s midnight', () => {
  const snapshot = buildSnapshot({ timeZone: 'America/New_York' });
  const midnightMs = Date.parse('2027-01-14T05:00Z');

  const fractions = [midnightMs - 1, midnightMs].map(
    (atMs) => findSurfaceEntry(snapshot, atMs).proteinFraction,
  );

  expect(fractions).toEqual([0.5, 0]);
});

test('the day of a dose shows it as logged, without a button', () => {
  expect(buildSnapshot({ nowMs: MONDAY_MS }).entries[0]).toMatchObject({
    headline: 'Shot logged',
    isLogged: true,
    buttonLabel: '',
  });
});

test('the receipt reports a duplicate for 24 hours after a dose', () => {
  const snapshot = buildSnapshot({ nowMs: MONDAY_MS });

  const speeches = [23, 25].map(
    (hourCount) => findSurfaceEntry(snapshot, MONDAY_MS + hourCount * HOUR_MS).receipt.speech,
  );

  expect(speeches).toEqual([expect.stringContaining('already logged'), 'Logged 5 mg of Mounjaro.']);
});

test('the receipt asks for confirmation once a titration step starts', () => {
  const titrationSteps = [
    { id: 'step', medicationId: 'medication', doseMg: 7.5, startDate: '2027-01-18' },
  ];

  const snapshot = buildSnapshot({ history: { ...HISTORY, titrationSteps } });

  expect(findSurfaceEntry(snapshot, MONDAY_MS + 7 * DAY_MS).receipt.headline).toBe('Time saved');
});

test('a tap that waits for confirmation hides the overdue notice', () => {
  expect(
    buildSnapshot({ hasPendingDose: true, nowMs: MONDAY_MS + 8 * DAY_MS }).entries[0].headline,
  ).toBe('Time saved');
});

test('a tablet is a dose without a site', () => {
  const history = {
    ...HISTORY,
    medications: [buildMedication({ route: 'tablet', frequency: 'daily' })],
  };

  expect(buildSnapshot({ history, nowMs: MONDAY_MS + DAY_MS }).entries[0]).toMatchObject({
    headline: 'Dose due today',
    site: '',
  });
});

test('nothing is offered when signed out or without a medicine', () => {
  const snapshots = [
    createSignedOutSnapshot(),
    buildSnapshot({ history: { ...HISTORY, medications: [] } }),
  ];

  expect(snapshots.map(({ offer }) => offer)).toEqual([undefined, undefined]);
});

test('a snapshot holds no null', () => {
  expect(JSON.stringify([buildSnapshot(), createSignedOutSnapshot()])).not.toContain('null');
});
