import type { NumberResult } from '@evenweek/domain';

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

/** The outcome of parsing a form's text: the parsed value, or a message for each invalid field. */
export type FormResult<Values, Parsed> =
  { isValid: true; value: Parsed } | { isValid: false; errors: FormErrors<Values> };

/** What a group of fields needs from the form that contains it. */
export interface FormFields<Values> {
  values: Values;
  errors: FormErrors<Values>;
  setValues: (patch: Partial<Values>) => void;
}

export function getErrorMessage(result: NumberResult | null): string | undefined {
  return result && !result.isValid ? result.message : undefined;
}

export function getErrors<Values>(result: FormResult<Values, unknown>): FormErrors<Values> {
  return result.isValid ? {} : result.errors;
}
