import { describe, expect, it } from 'vitest';

import { buildDoseLog, buildMedication } from '../../test/recordBuilders';
import type { DoseLog, Medication } from '../records';
import { listEarlierDoses } from './earlierDoses';

const TODAY = '2027-01-13';
const medication = buildMedication({ startDate: '2026-12-21', scheduleStartDate: TODAY });

function listEarlierDates(overrides: Partial<Medication>, doses: DoseLog[] = []): string[] {
  return listEarlierDoses({ ...medication, ...overrides }, [], doses, TODAY).map(
    ({ localDate }) => localDate,
  );
}

describe('listEarlierDoses', () => {
  it('lists the shot days from the start date until the first log', () => {
    expect(listEarlierDates({}, [buildDoseLog()])).toEqual([
      '2027-01-04',
      '2026-12-28',
      '2026-12-21',
    ]);
  });

  it('lists up to set-up when nothing is logged', () => {
    expect(listEarlierDates({})[0]).toBe('2027-01-11');
  });

  it('omits the date that a late first log filled', () => {
    const lateDose = buildDoseLog({ localDate: TODAY, scheduledDate: '2027-01-11' });

    expect(listEarlierDates({}, [lateDose])[0]).toBe('2027-01-04');
  });

  it('omits the shot day just before an off-day first log', () => {
    expect(listEarlierDates({}, [buildDoseLog({ localDate: '2027-01-12' })])[0]).toBe('2027-01-04');
  });

  it('counts an interval back from the first log', () => {
    const dates = listEarlierDates({ frequency: 'interval', intervalDays: 10 }, [buildDoseLog()]);

    expect(dates).toEqual(['2027-01-01', '2026-12-22']);
  });

  it('is empty for a medicine that has not started', () => {
    expect(listEarlierDates({ startDate: '2027-01-18', scheduleStartDate: '2027-01-18' })).toEqual(
      [],
    );
  });

  it('takes each amount from the step in effect', () => {
    const steps = [
      { id: 'first', medicationId: 'medication', doseMg: 2.5, startDate: '2026-12-21' },
      { id: 'second', medicationId: 'medication', doseMg: 5, startDate: '2027-01-04' },
    ];

    const doses = listEarlierDoses(medication, steps, [], TODAY);

    expect(doses.map(({ doseMg }) => doseMg)).toEqual([5, 5, 2.5, 2.5]);
  });
});
