import { findMedicineProduct } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Column, FieldError, OptionTile } from '@/design';
import { DoseAmountField } from '@/features/medication/DoseAmountField';
import { MedicineFields } from '@/features/medication/MedicineFields';
import type { MedicineValues } from '@/features/medication/medicineForm';
import { ScheduleFields } from '@/features/medication/ScheduleFields';

import { findHighDoseQuestion } from '../parseOnboarding';
import { HighDoseNotice } from './HighDoseNotice';
import type { StepProps } from './stepProps';

export function MedicineStep({ form }: StepProps): ReactNode {
  function setMedicineValues(patch: Partial<MedicineValues>): void {
    const product = findMedicineProduct(patch.productId ?? null);
    form.setValues(product ? { ...patch, frequency: product.frequency } : patch);
  }
  return <MedicineFields form={{ ...form, setValues: setMedicineValues }} />;
}

export function DoseStep({ form: { values, errors, setValues } }: StepProps): ReactNode {
  const highDoseQuestion = findHighDoseQuestion(values);
  const isConfirmed = values.confirmedDoseMg === values.doseMg;
  return (
    <Column gap="lg">
      <DoseAmountField
        label="Dose"
        productId={values.productId}
        text={values.doseMg}
        error={errors.doseMg}
        onChangeText={(doseMg) => setValues({ doseMg })}
      />
      {highDoseQuestion !== null && (
        <Column gap="sm">
          <HighDoseNotice question={highDoseQuestion} />
          <OptionTile
            role="checkbox"
            title="Yes, that’s my dose"
            isSelected={isConfirmed}
            onPress={() => setValues({ confirmedDoseMg: isConfirmed ? null : values.doseMg })}
          />
          {errors.confirmedDoseMg ? <FieldError message={errors.confirmedDoseMg} /> : null}
        </Column>
      )}
    </Column>
  );
}

export function ScheduleStep({ form }: StepProps): ReactNode {
  return (
    <ScheduleFields
      form={form}
      route={findMedicineProduct(form.values.productId)?.route ?? form.values.otherRoute}
    />
  );
}
