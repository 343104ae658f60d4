import { formatNumber } from './formatNumber';

export interface NumberRule {
  minimum: number;
  maximum: number;
  /** Shown in messages, and accepted after the digits. */
  unit?: string;
  isInteger?: boolean;
}

export type NumberResult = { isValid: true; value: number } | { isValid: false; message: string };

/** Returns each value that `digits` can mean: "1,250" is 1.25 or 1250, and "72,5" is only 72.5. */
function listInterpretations(digits: string, isInteger: boolean): number[] {
  const groupedMatch = /^([1-9]\d{0,2}(?:([.,])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(
    digits,
  );
  const groupedValues = groupedMatch
    ? [Number(`${groupedMatch[1]?.replace(/\D/g, '')}.${groupedMatch[3] ?? 0}`)]
    : [];
  if (isInteger && groupedValues.length > 0) return groupedValues;
  const isDecimal = /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits);
  return isDecimal ? [Number(digits.replace(',', '.')), ...groupedValues] : groupedValues;
}

/**
 * Parses a number as a member types it, with a decimal point or comma and optional thousands
 * separators. Where a separator has two meanings, the range of `rule` selects one.
 */
export function parseNumber(text: string, rule: NumberRule): NumberResult {
  const { minimum, maximum, unit = '', isInteger = false } = rule;
  const compactText = text.toLowerCase().replace(/\s/g, '');
  const compactUnit = unit.toLowerCase().replace(/\s/g, '');
  const digits = compactText.endsWith(compactUnit)
    ? compactText.slice(0, compactText.length - compactUnit.length)
    : compactText;
  if (digits === '') return { isValid: false, message: 'Enter a number.' };
  if (/^[-−]/.test(digits)) return { isValid: false, message: 'This can’t be a negative number.' };

  const interpretations = listInterpretations(digits, isInteger);
  if (interpretations.length === 0)
    return { isValid: false, message: 'Use digits only, such as 12 or 12.5.' };

  const [value, otherValue] = interpretations.filter(
    (candidate) => candidate >= minimum && candidate <= maximum,
  );
  if (value === undefined) {
    const range = `${formatNumber(minimum, 3)} and ${formatNumber(maximum, 3)} ${unit}`.trim();
    return { isValid: false, message: `Enter a number between ${range}.` };
  }
  if (otherValue !== undefined) {
    return {
      isValid: false,
      message: `That could mean ${value} or ${otherValue}. Type the one you mean.`,
    };
  }
  if (isInteger && !Number.isInteger(value))
    return { isValid: false, message: 'Enter a whole number.' };
  return { isValid: true, value };
}
