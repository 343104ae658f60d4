import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/services/core/types';

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  scheme,
  onChange,
}: DatePickerProps): ReactNode {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <input
      type={mode}
      aria-label={`${accessibilityLabel} picker`}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => {
        const date = new Date(
          mode === 'date' ? `${target.value}T12:00` : `2000-01-01T${target.value}`,
        );
        if (date.getFullYear() >= 1900) onChange(date);
      }}
      style={{
        colorScheme: scheme,
        font: '16px sans-serif',
        padding: 12,
        borderRadius: 12,
        border: '1px solid gray',
      }}
    />
  );
}
