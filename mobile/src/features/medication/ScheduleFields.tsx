import { WEEKDAY_NAMES, type Frequency, type Route } from '@evenweek/domain';
import type { ReactNode } from 'react';

import {
  ChoiceChips,
  Column,
  Field,
  NumberField,
  SegmentedControl,
  TimeField,
  type Option,
} from '@/design';
import type { FormFields } from '@/features/forms/formResult';

import type { ScheduleValues } from './medicineForm';

const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'daily', label: 'Daily' },
  { value: 'interval', label: 'Every few days' },
];

/** Monday first. */
export const WEEKDAY_OPTIONS: Option<number>[] = ([1, 2, 3, 4, 5, 6, 0] as const).map((value) => ({
  value,
  label: WEEKDAY_NAMES[value],
}));

export function ScheduleFields({
  form: { values, errors, setValues },
  route,
}: {
  form: FormFields<ScheduleValues>;
  route: Route;
}): ReactNode {
  return (
    <Column gap="xl">
      <Field label="How often">
        <SegmentedControl
          accessibilityLabel="How often"
          options={FREQUENCY_OPTIONS}
          value={values.frequency}
          onChange={(frequency) => setValues({ frequency })}
        />
      </Field>
      {values.frequency === 'weekly' && (
        <ChoiceChips
          label={route === 'injection' ? 'Shot day' : 'Dose day'}
          options={WEEKDAY_OPTIONS}
          value={values.shotWeekday}
          error={errors.shotWeekday}
          onChange={(shotWeekday) => setValues({ shotWeekday })}
        />
      )}
      {values.frequency === 'interval' && (
        <NumberField
          label="Days between doses"
          isInteger
          suffix="days"
          value={values.intervalDays}
          error={errors.intervalDays}
          onChangeText={(intervalDays) => setValues({ intervalDays })}
        />
      )}
      <TimeField
        label="Usual time"
        value={values.doseTime}
        onChange={(doseTime) => setValues({ doseTime })}
      />
    </Column>
  );
}
