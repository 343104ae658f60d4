import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type NumberRule } from '../quantities';

/** Text that PostgreSQL can store: it rejects the NUL character and unpaired surrogates. */
export function createTextSchema(maximumLength: number): z.ZodString {
  return z
    .string()
    .max(maximumLength, `Must be at most ${maximumLength} characters`)
    .refine(
      (text) => !/[\0\ud800-\udfff]/u.test(text),
      'Must not contain NUL or unpaired surrogates',
    );
}

export function createNumberSchema(rule: NumberRule): z.ZodNumber {
  return (rule.isInteger ? z.int() : z.number()).min(rule.minimum).max(rule.maximum);
}

export const recordIdSchema = createTextSchema(200).min(1);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).nullable();
export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900', 'Must be in 1900 or later');
export const localTimeSchema = z.iso.time({ precision: -1 });
/** Milliseconds since the Unix epoch, before the year 10000. */
export const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));
export const weekdaySchema = z.int().min(0).max(6);
