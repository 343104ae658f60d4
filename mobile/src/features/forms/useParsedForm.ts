import {
  useForm,
  useFormState,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
} from 'react-hook-form';

import { playHaptic, requestScrollToError } from '@/design';

import type { FormErrors, FormFields, FormResult } from './formResult';

export interface ParsedForm<Values, Parsed> extends FormFields<Values> {
  isDirty: boolean;
  /** Calls `onValid` with the parsed value, or shows the errors. */
  submit: (onValid: (parsed: Parsed) => unknown) => Promise<unknown>;
}

function convertToFieldErrors<Values extends FieldValues>(
  errors: FormErrors<Values>,
): FieldErrors<Values> {
  const entries = Object.entries(errors).filter(([, message]) => message !== undefined);
  return Object.fromEntries(
    entries.map(([name, message]) => [name, { type: 'validate', message }]),
  ) as FieldErrors<Values>;
}

function convertToMessages<Values extends FieldValues>(
  errors: FieldErrors<Values>,
): FormErrors<Values> {
  return Object.fromEntries(
    Object.entries(errors).map(([name, error]) => [name, error?.message]),
  ) as FormErrors<Values>;
}

function handleInvalidSubmit(): void {
  playHaptic('refused');
  requestScrollToError();
}

/** A form that keeps what was typed, and is validated by the pure function `parse`. */
export function useParsedForm<Values extends FieldValues, Parsed>(
  defaultValues: Values,
  parse: (values: Values) => FormResult<Values, Parsed>,
): ParsedForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      const result = parse(values);
      return result.isValid
        ? { values: result.value, errors: {} }
        : { values: {}, errors: convertToFieldErrors(result.errors) };
    },
  });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isDirty } = useFormState({ control: form.control });

  return {
    values,
    errors: convertToMessages(errors),
    isDirty,
    setValues(patch) {
      for (const [name, value] of Object.entries(patch))
        form.setValue(name as Path<Values>, value, { shouldDirty: true });
      // Shown errors follow each edit; new ones wait for the next submit.
      if (Object.keys(errors).length > 0) void form.trigger(Object.keys(errors) as Path<Values>[]);
    },
    submit: (onValid) => form.handleSubmit((parsed) => onValid(parsed), handleInvalidSubmit)(),
  };
}
