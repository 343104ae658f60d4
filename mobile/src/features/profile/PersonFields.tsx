import type { Sex } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { ChoiceChips, Column, ListCard, NumberField, SwitchRow, type Option } from '@/design';
import type { FormFields } from '@/features/forms/formResult';

import type { PersonValues } from './profileForms';

const SEX_OPTIONS: Option<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unspecified', label: 'Prefer not to say' },
];

export function PersonFields({
  form: { values, errors, setValues },
}: {
  form: FormFields<PersonValues>;
}): ReactNode {
  return (
    <Column gap="xl">
      <ChoiceChips
        label="Sex"
        options={SEX_OPTIONS}
        value={values.sex}
        error={errors.sex}
        onChange={(sex) => setValues({ sex })}
      />
      <NumberField
        label="Year of birth"
        isInteger
        maxLength={4}

        value={values.birthYear}
        error={errors.birthYear}
        onChangeText={(birthYear) => setValues({ birthYear })}
      />
      {values.sex !== null && values.sex !== 'male' && (
        <ListCard>
          <SwitchRow
            title="Track my cycle"
            subtitle="Log periods, and your meal plan follows your phase."
            isOn={values.cycleTracking}
            onChange={(cycleTracking) => setValues({ cycleTracking })}
          />
        </ListCard>
      )}
    </Column>
  );
}
