import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import { DAY_MS } from '../time';
import { canMoveShotDay, validateDoseTime } from './doseTiming';

const WEDNESDAY_MS = Date.parse('2027-01-13T09:00Z');

describe('validateDoseTime', () => {
  it('accepts the current time', () => {
    expect(validateDoseTime(WEDNESDAY_MS, WEDNESDAY_MS)).toBeNull();
  });

  it('refuses a dose dated 2099', () => {
    expect(validateDoseTime(Date.parse('2099-01-01'), WEDNESDAY_MS)).toMatch(/future/);
  });

  it.each([Date.parse('1999-01-01'), Number.NaN])('refuses takenAtMs %d', (takenAtMs) => {
    expect(validateDoseTime(takenAtMs, WEDNESDAY_MS)).toMatch(/2005/);
  });
});

describe('canMoveShotDay', () => {
  const offDayDose = buildDoseLog({ takenAtMs: WEDNESDAY_MS });

  it('is true for the latest dose on another weekday', () => {
    expect(canMoveShotDay(buildMedication(), offDayDose, [offDayDose])).toBe(true);
  });

  it('is false on shot day', () => {
    expect(canMoveShotDay(buildMedication({ shotWeekday: 3 }), offDayDose, [])).toBe(false);
  });

  it('is false for a dose back-dated before another', () => {
    const laterDose = buildDoseLog({ takenAtMs: WEDNESDAY_MS + 5 * DAY_MS });

    expect(canMoveShotDay(buildMedication(), offDayDose, [laterDose])).toBe(false);
  });

  it('is false for a daily medicine', () => {
    expect(canMoveShotDay(buildMedication({ frequency: 'daily' }), offDayDose, [])).toBe(false);
  });
});
