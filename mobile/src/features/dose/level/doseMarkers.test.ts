import { buildLevelModel, DAY_MS } from '@evenweek/domain';
import { buildDoseLog, buildMedication } from '@evenweek/domain/test';
import fc from 'fast-check';

import { layoutDosePills, listDoseMarkers, type DosePill } from './doseMarkers';

const NOW_MS = Date.parse('2027-01-11T09:00Z');

/** `amountsMg` are daily doses, newest first. */
function layoutDailyPills(amountsMg: number[], dayWidth: number): DosePill[] {
  const doses = amountsMg.map((doseMg, index) =>
    buildDoseLog({ takenAtMs: NOW_MS - index * DAY_MS, doseMg }),
  );
  const history = {
    medications: [buildMedication({ frequency: 'daily' })],
    titrationSteps: [],
    doses,
  };
  const markers = listDoseMarkers(
    buildLevelModel(history, NOW_MS, 'UTC').series,
    (atMs) => ((atMs - NOW_MS) / DAY_MS) * dayWidth,
  );
  return layoutDosePills(markers).sort((first, second) => first.x - second.x);
}

describe('layoutDosePills', () => {
  it('never overlaps pills', () => {
    const amountsArbitrary = fc.array(fc.constantFrom(0.125, 3, 14.5), { maxLength: 60 });

    fc.assert(
      fc.property(amountsArbitrary, fc.integer({ min: 1, max: 60 }), (amountsMg, dayWidth) => {
        const edges = layoutDailyPills(amountsMg, dayWidth).flatMap(({ x, width }) => [
          x - width / 2,
          x + width / 2,
        ]);

        expect(edges).toEqual([...edges].sort((first, second) => first - second));
      }),
      { seed: 20270111 },
    );
  });

  it('keeps the pill of a dose change among crowded doses', () => {
    const pills = layoutDailyPills([7, 7, 3, 3, 3], 2);

    expect(pills).toMatchObject([
      { isChange: true, label: '7 mg', dose: { localDate: '2027-01-10' } },
    ]);
  });

  it('drops the unit when that gives every dose a pill', () => {
    expect(layoutDailyPills([2.5, 2.5], 40).map(({ label }) => label)).toEqual(
      Array(9).fill('2.5'),
    );
  });
});
