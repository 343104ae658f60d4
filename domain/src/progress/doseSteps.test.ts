import { describe, expect, it } from 'vitest';

import { clipDoseSteps, computeWeightChange, findDoseStepOnDate, listDoseSteps } from './doseSteps';
import { buildMedication } from '../../test/recordBuilders';

const MEDICATIONS = [buildMedication(), buildMedication({ id: 'second', name: 'Wegovy' })];

function listSteps(doses: [string, number, string?][], lastDate: string) {
  return listDoseSteps(
    doses.map(([localDate, doseMg, medicationId = 'medication']) => ({
      localDate,
      doseMg,
      medicationId,
    })),
    MEDICATIONS,
    lastDate,
  );
}

const TWO_STEPS = listSteps(
  [
    ['2026-03-02', 2.5],
    ['2026-03-09', 2.5],
    ['2026-03-16', 5],
  ],
  '2026-03-20',
);

describe('listDoseSteps', () => {
  it('starts a step when the amount changes', () => {
    expect(TWO_STEPS).toMatchObject([
      { doseMg: 2.5, doseCount: 2, startDate: '2026-03-02', endDate: '2026-03-16' },
      { doseMg: 5, doseCount: 1, startDate: '2026-03-16', endDate: '2026-03-20' },
    ]);
  });

  it('treats a return to an earlier amount as a new step', () => {
    const steps = listSteps(
      [
        ['2026-03-02', 2.5],
        ['2026-03-09', 5],
        ['2026-03-16', 2.5],
      ],
      '2026-03-20',
    );

    expect(steps.map((step) => step.doseMg)).toEqual([2.5, 5, 2.5]);
  });

  it('starts a step when the medication changes at the same amount', () => {
    const steps = listSteps(
      [
        ['2026-03-02', 2.5],
        ['2026-03-09', 2.5, 'second'],
      ],
      '2026-03-10',
    );

    expect(steps.map((step) => step.medicationName)).toEqual(['Mounjaro', 'Wegovy']);
  });

  it('continues a step across one missed dose', () => {
    expect(
      listSteps(
        [
          ['2026-03-02', 5],
          ['2026-03-16', 5],
        ],
        '2026-03-17',
      ),
    ).toHaveLength(1);
  });

  it('leaves a gap for a break in treatment', () => {
    const steps = listSteps(
      [
        ['2026-03-02', 5],
        ['2026-06-01', 5],
      ],
      '2026-06-02',
    );

    expect(steps).toMatchObject([{ endDate: '2026-03-09' }, { startDate: '2026-06-01' }]);
  });

  it('ends the last step one interval after the member stopped', () => {
    expect(listSteps([['2026-03-02', 5]], '2026-12-01')).toMatchObject([{ endDate: '2026-03-09' }]);
  });
});

describe('clipDoseSteps', () => {
  it('limits the steps to the period', () => {
    const steps = clipDoseSteps(TWO_STEPS, { startDate: '2026-03-05', endDate: '2026-03-10' });

    expect(steps).toMatchObject([{ doseMg: 2.5, startDate: '2026-03-05', endDate: '2026-03-10' }]);
  });
});

describe('findDoseStepOnDate', () => {
  it('returns the new step on the date of a change', () => {
    expect(findDoseStepOnDate(TWO_STEPS, '2026-03-16')?.doseMg).toBe(5);
  });
});

describe('computeWeightChange', () => {
  const period = { startDate: '2026-03-02', endDate: '2026-03-30' };

  it('compares the weigh-ins nearest to the two ends', () => {
    const weights = [
      { localDate: '2026-02-28', value: 95 },
      { localDate: '2026-03-10', value: 94 },
      { localDate: '2026-03-31', value: 92 },
    ];

    expect(computeWeightChange(weights, period)?.changeKg).toBe(-3);
  });

  it('does not attribute a change from long before the period to it', () => {
    const weights = [
      { localDate: '2026-01-01', value: 100 },
      { localDate: '2026-03-29', value: 92 },
    ];

    expect(computeWeightChange(weights, period)).toBeNull();
  });
});
