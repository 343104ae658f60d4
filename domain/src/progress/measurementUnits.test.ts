import { describe, expect, it } from 'vitest';

import { formatMeasurement, formatMeasurementChange, parseMeasurement } from './measurementUnits';

const METRIC = { weightUnit: 'kg', lengthUnit: 'cm' } as const;
const US = { weightUnit: 'lb', lengthUnit: 'in' } as const;
const UK = { weightUnit: 'st', lengthUnit: 'in' } as const;

describe('parseMeasurement', () => {
  it.each([
    ['weight_kg', '72,5', '', METRIC, '72.5 kg'],
    ['weight_kg', '233', '', US, '233 lb'],
    ['weight_kg', '13', '0', UK, '13 st 0 lb'],
    ['waist_cm', '38.5', '', UK, '38.5 in'],
    ['strength_kg', '95', '', UK, '95 lb'],
    ['steps', '7,420', '', METRIC, '7,420'],
  ] as const)('reads %s typed as %s back unchanged', (type, major, minor, units, expected) => {
    const result = parseMeasurement(type, { major, minor }, units);

    expect(result.isValid && formatMeasurement(type, result.value, units)).toBe(expected);
  });

  it('states the range in the units of the member', () => {
    expect(parseMeasurement('waist_cm', { major: '120', minor: '' }, US)).toEqual({
      isValid: false,
      message: 'Enter a number between 16 and 98 in.',
    });
  });
});

describe('formatMeasurementChange', () => {
  it.each([
    [-1.24, '−1.2 kg'],
    [0.4, '+0.4 kg'],
    [-0.01, '0 kg'],
  ])('formats %d kg as %s', (changeKg, expected) => {
    expect(formatMeasurementChange('weight_kg', changeKg, METRIC)).toBe(expected);
  });
});
