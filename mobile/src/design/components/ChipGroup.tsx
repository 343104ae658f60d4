import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { Field } from './Field';
import { Row } from './Layout';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface CommonProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  hint?: string;
  error?: string;
}

/** Chooses one option. */
export function ChoiceChips<Value>({
  label,
  options,
  hint,
  error,
  value,
  onChange,
}: CommonProps<Value> & { value: Value | null; onChange: (value: Value) => unknown }): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row isWrapping role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Chooses any number of options. */
export function ToggleChips<Value>({
  label,
  options,
  hint,
  error,
  values,
  onChange,
}: CommonProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => unknown;
}): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row isWrapping role="group" aria-label={label}>
        {options.map((option) => {
          const isSelected = values.includes(option.value);
          const toggledValues = isSelected
            ? values.filter((value) => value !== option.value)
            : [...values, option.value];
          return (
            <Chip
              key={option.label}
              role="checkbox"
              label={option.label}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => onChange(toggledValues)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
