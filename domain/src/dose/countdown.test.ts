import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import type { Medication } from '../records';
import { formatCountdown } from './countdown';
import { summarizeDoses } from './doseSummary';

interface CountdownCase {
  expectedText: string;
  today: string;
  medication?: Partial<Medication>;
  hasDose?: boolean;
}

describe('formatCountdown, after a dose on Monday 11 January', () => {
  it.each<CountdownCase>([
    { expectedText: 'Next shot in 5 days', today: '2027-01-13' },
    { expectedText: 'Next shot tomorrow', today: '2027-01-17' },
    { expectedText: 'Shot due today', today: '2027-01-18' },
    { expectedText: 'Due since Monday', today: '2027-01-20' },
    { expectedText: 'Due since 18 Jan', today: '2027-02-08' },
    { expectedText: 'Shots paused', today: '2027-01-20', medication: { pausedDate: '2027-01-12' } },
    {
      expectedText: 'Medicine stopped',
      today: '2027-01-20',
      medication: { endDate: '2027-01-12' },
    },
    {
      expectedText: 'Dose due today',
      today: '2027-01-12',
      medication: { route: 'tablet', frequency: 'daily' },
    },
    {
      expectedText: 'First shot in 5 days',
      today: '2027-01-13',
      hasDose: false,
      medication: { startDate: '2027-01-18', scheduleStartDate: '2027-01-18' },
    },
  ])('reads "$expectedText" on $today', ({ expectedText, today, medication, hasDose = true }) => {
    const history = {
      medications: [buildMedication(medication)],
      titrationSteps: [],
      doses: hasDose ? [buildDoseLog()] : [],
    };

    const summary = summarizeDoses(history, Date.parse(`${today}T12:00Z`), 'UTC');

    expect(summary && formatCountdown(summary, today)).toBe(expectedText);
  });
});
