import { expect, test } from 'vitest';

import { computeTargets, resolveTargets } from './targets';
import { buildProfile } from '../../test/recordBuilders';

function buildInput(profile = {}, weightKg = 90) {
  return { profile: buildProfile(profile), weightKg, today: '2027-01-11' };
}

test('targets follow the formulas', () => {
  // Resting energy: 900 + 1050 - 225 - 161 = 1564 kcal.
  expect(computeTargets(buildInput())).toEqual({
    proteinG: 90,
    fibreG: 25,
    waterMl: 3150,
    kcal: 1533,
  });
});

test('protein is at least 60 g', () => {
  expect(computeTargets(buildInput({ goalWeightKg: 45 })).proteinG).toBe(60);
});

test('water is at most 5,000 ml', () => {
  expect(computeTargets(buildInput({}, 180)).waterMl).toBe(5000);
});

test.each([
  ['male', 30],
  ['unspecified', 28],
])('fibre for %s is %d g', (sex, expected) => {
  expect(computeTargets(buildInput({ sex })).fibreG).toBe(expected);
});

test.each([
  ['female', 1400],
  ['male', 1700],
])('energy for %s is at least %d kcal', (sex, expected) => {
  expect(computeTargets(buildInput({ sex, heightCm: 150 }, 55)).kcal).toBe(expected);
});

test('pregnancy suspends the energy deficit', () => {
  expect(computeTargets(buildInput({ isPregnantOrBreastfeeding: true })).kcal).toBe(2033);
});

test('an override survives a new weight', () => {
  expect(
    resolveTargets(buildInput({}, 70), { proteinG: null, fibreG: null, waterMl: 2000 }).waterMl,
  ).toBe(2000);
});
