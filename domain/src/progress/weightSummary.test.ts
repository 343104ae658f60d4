import { describe, expect, it } from 'vitest';

import { summarizeWeight } from './weightSummary';
import { buildProfile } from '../../test/recordBuilders';

function summarizeWeights(
  firstKg: number,
  latestKg: number,
  profile = buildProfile({ goalWeightKg: 80 }),
) {
  const weights = [
    { localDate: '2026-01-01', value: firstKg },
    { localDate: '2026-06-01', value: latestKg },
  ];
  return summarizeWeight(weights, profile);
}

describe('summarizeWeight', () => {
  it('measures the change from the first weigh-in', () => {
    expect(summarizeWeights(100, 95)).toMatchObject({ changeKg: -5, changePercent: -5 });
  });

  it.each([
    [95, 15, 0.25],
    [78, 0, 1],
    [103, 23, 0],
  ])('at %d kg has %d kg to go and a fraction of %d', (latestKg, remainingKg, fraction) => {
    expect(summarizeWeights(100, latestKg)?.goal).toMatchObject({ remainingKg, fraction });
  });

  it('has no goal during pregnancy or breastfeeding', () => {
    expect(
      summarizeWeights(100, 95, buildProfile({ isPregnantOrBreastfeeding: true }))?.goal,
    ).toBeNull();
  });
});
