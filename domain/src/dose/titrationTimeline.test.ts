import { describe, expect, it } from 'vitest';

import { buildTitrationTimeline } from './titrationTimeline';

const steps = ['2027-02-01', '2026-12-07', '2027-01-04'].map((startDate) => ({
  id: startDate,
  medicationId: 'medication',
  doseMg: 5,
  startDate,
}));

describe('buildTitrationTimeline', () => {
  it('orders steps as past, current and future', () => {
    const timeline = buildTitrationTimeline(steps, '2027-01-17');

    expect(timeline.map(({ state, progress }) => [state, progress])).toEqual([
      ['past', 1],
      ['current', 0.5],
      ['future', 0],
    ]);
  });

  it('keeps the last step current', () => {
    expect(buildTitrationTimeline(steps, '2028-01-01').at(-1)?.state).toBe('current');
  });
});
