import { expect, test } from 'vitest';

import { findDoseDoubt } from './externalDose';
import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import type { DoseHistory } from '../dose';
import { DAY_MS, HOUR_MS } from '../time';

const MONDAY_MS = Date.parse('2027-01-11T09:00Z');
const TAP = { takenAtMs: MONDAY_MS, medicationId: 'medication', doseMg: 5 };

function findDoubt(overrides: Partial<DoseHistory> = {}, tap = TAP) {
  const doses = [buildDoseLog({ takenAtMs: MONDAY_MS - 7 * DAY_MS })];
  return findDoseDoubt(
    tap,
    { medications: [buildMedication()], titrationSteps: [], doses, ...overrides },
    'UTC',
  );
}

function buildStep(startDate: string) {
  return { id: 'step', medicationId: 'medication', doseMg: 7.5, startDate };
}

test('the usual amount on shot day raises no doubt', () => {
  expect(findDoubt()).toBeNull();
});

test.each([-23, 23])('a dose %i hours from the tap makes it a duplicate', (hourOffset) => {
  const duplicateOf = buildDoseLog({ takenAtMs: MONDAY_MS + hourOffset * HOUR_MS });

  expect(findDoubt({ doses: [duplicateOf] })).toEqual({ type: 'duplicate', duplicateOf });
});

test('a titration step that has started makes the amount doubtful', () => {
  expect(findDoubt({ titrationSteps: [buildStep('2027-01-11')] })).toEqual({
    type: 'amount',
    otherDoseMg: 7.5,
  });
});

test('a titration step that starts after the tap raises no doubt', () => {
  expect(findDoubt({ titrationSteps: [buildStep('2027-01-12')] })).toBeNull();
});

test('an amount other than the last one logged is doubtful', () => {
  expect(findDoubt({}, { ...TAP, doseMg: 2.5 })).toEqual({ type: 'amount', otherDoseMg: 5 });
});

test('a medicine that replaced the offered one before the tap is doubtful', () => {
  const medications = [
    buildMedication(),
    buildMedication({ id: 'new', createdAtMs: MONDAY_MS - HOUR_MS }),
  ];

  expect(findDoubt({ medications })).toEqual({ type: 'medicine' });
});

test('a change of medicine after the tap raises no doubt', () => {
  const medications = [
    buildMedication({ endDate: '2027-01-13' }),
    buildMedication({ id: 'new', createdAtMs: MONDAY_MS + 2 * DAY_MS }),
  ];

  expect(findDoubt({ medications })).toBeNull();
});

test('a medicine that was stopped before the tap is doubtful', () => {
  expect(findDoubt({ medications: [buildMedication({ endDate: '2027-01-08' })] })).toEqual({
    type: 'medicine',
  });
});

test('a tap that could be late or early asks which dose it is', () => {
  expect(findDoubt({}, { ...TAP, takenAtMs: MONDAY_MS + 5 * DAY_MS })).toEqual({
    type: 'schedule',
  });
});
