import type { VolumeUnit } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Column, ListCard, NumberField, SwitchRow } from '@/design';
import type { FormFields } from '@/features/forms/formResult';

import type { LimitValues } from './profileForms';
import { VOLUME_UNIT_LABELS } from './unitOptions';

export function LimitFields({
  form: { values, errors, setValues },
  volumeUnit,
}: {
  form: FormFields<LimitValues>;
  volumeUnit: VolumeUnit;
}): ReactNode {
  return (
    <Column gap="lg">
      <ListCard>
        <SwitchRow
          title="I have a protein limit"
          subtitle="For example, with kidney disease."
          isOn={values.hasProteinLimit}
          onChange={(hasProteinLimit) => setValues({ hasProteinLimit })}
        />
        <SwitchRow
          title="I have a fluid limit"
          subtitle="For example, with heart failure."
          isOn={values.hasFluidLimit}
          onChange={(hasFluidLimit) => setValues({ hasFluidLimit })}
        />
      </ListCard>
      {values.hasProteinLimit && (
        <NumberField
          label="Protein a day"
          isInteger
          suffix="g"
          hint="We’ll use this as your target, and won’t nudge you to eat more."
          value={values.proteinLimit}
          error={errors.proteinLimit}
          onChangeText={(proteinLimit) => setValues({ proteinLimit })}
        />
      )}
      {values.hasFluidLimit && (
        <NumberField
          label="Fluid a day"
          suffix={VOLUME_UNIT_LABELS[volumeUnit]}
          hint="We’ll use this as your target, and won’t nudge you to drink more."
          value={values.fluidLimit}
          error={errors.fluidLimit}
          onChangeText={(fluidLimit) => setValues({ fluidLimit })}
        />
      )}
    </Column>
  );
}
