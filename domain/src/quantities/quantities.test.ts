import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  convertWeightToText,
  formatDose,
  formatHeight,
  formatNumber,
  formatVolume,
  formatWeight,
  parseHeight,
  parseNumber,
  parseVolume,
  parseWeight,
  RANGES,
} from '.';

describe('parseNumber', () => {
  test.each([
    ['72.5', RANGES.weightKg, 72.5],
    ['72,5', RANGES.weightKg, 72.5],
    [' 72 KG ', RANGES.weightKg, 72],
    ['0,25', RANGES.doseMg, 0.25],
    ['0,125', RANGES.doseMg, 0.125],
    ['.5', RANGES.doseMg, 0.5],
    ['2,500', RANGES.doseMg, 2.5],
    ['1,000', RANGES.waterLogMl, 1000],
    ['1.000', RANGES.waterLogMl, 1000],
    ['1 000', RANGES.waterLogMl, 1000],
    ['1.234,5', RANGES.waterLogMl, 1234.5],
    ['12,000', RANGES.steps, 12000],
  ])('parses "%s"', (text, rule, value) => {
    expect(parseNumber(text, rule)).toEqual({ isValid: true, value });
  });

  test.each([
    ['99999', RANGES.doseMg, 'between 0.01 and 100 mg'],
    ['924', RANGES.weightKg, 'between 30 and 400 kg'],
    ['-5', RANGES.doseMg, 'negative'],
    ['', RANGES.doseMg, 'Enter a number'],
    ['1e1', RANGES.doseMg, 'digits only'],
    ['1.2.3', RANGES.doseMg, 'digits only'],
    ['10.5', RANGES.steps, 'whole number'],
    ['1,250', RANGES.foodGrams, '1.25 or 1250'],
  ])('refuses "%s" with the reason', (text, rule, reason) => {
    expect(parseNumber(text, rule)).toEqual({
      isValid: false,
      message: expect.stringContaining(reason),
    });
  });

  test('returns a value within the range or a message, for any text', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...'0123456789.,- ') }));
    const property = fc.property(text, fc.constantFrom(...Object.values(RANGES)), (input, rule) => {
      const result = parseNumber(input, rule);
      return result.isValid
        ? result.value >= rule.minimum && result.value <= rule.maximum
        : result.message !== '';
    });
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });

  test('parses every step count that formatNumber writes', () => {
    const property = fc.property(fc.integer({ min: 0, max: 150_000 }), (value) => {
      expect(parseNumber(formatNumber(value), RANGES.steps)).toEqual({ isValid: true, value });
    });
    fc.assert(property, { seed: 2 });
  });
});

describe('units', () => {
  test('233 lb reads back as 233 lb', () => {
    expect(formatWeight(parseWeight({ major: '233', minor: '' }, 'lb').value, 'lb')).toBe('233 lb');
  });

  test('13 st 0 lb reads back as 13 st 0 lb', () => {
    expect(formatWeight(parseWeight({ major: '13', minor: '0' }, 'st').value, 'st')).toBe(
      '13 st 0 lb',
    );
  });

  test('pounds that round to 14 carry into the next stone', () => {
    expect(convertWeightToText(82.55, 'st')).toEqual({ major: '13', minor: '0' });
  });

  test('182.88 cm is 6 ft 0 in', () => {
    expect(formatHeight(182.88, 'in')).toBe('6 ft 0 in');
  });

  test('a height in feet needs no inches', () => {
    expect(parseHeight({ major: '6', minor: '' }, 'in').value).toBeCloseTo(182.88);
  });

  test('a refusal gives the range in the unit that was typed', () => {
    expect(parseWeight({ major: '2000', minor: '' }, 'lb').message).toBe(
      'Enter a number between 66 and 882 lb.',
    );
  });

  test('8 fl oz reads back as 8 fl oz', () => {
    expect(formatVolume(parseVolume('8', 'floz', RANGES.waterLogMl).value, 'floz')).toBe('8 fl oz');
  });

  test('a dose is shown unrounded', () => {
    expect(formatDose(0.125)).toBe('0.125 mg');
  });
});
