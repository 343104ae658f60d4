import {
  convertHeightToText,
  convertWeightToText,
  parseHeight,
  parseWeight,
  type LengthUnit,
  type QuantityText,
  type WeightUnit,
} from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Card, SegmentedControl } from '@/design';
import { HeightField, WeightField } from '@/features/profile/QuantityFields';
import { LENGTH_UNIT_OPTIONS, WEIGHT_UNIT_OPTIONS } from '@/features/profile/unitOptions';

import type { StepProps } from './stepProps';

/** A change of unit converts a valid figure, and leaves any other text as it was typed. */
export function BodyStep({ form: { values, errors, setValues } }: StepProps): ReactNode {
  function changeLengthUnit(lengthUnit: LengthUnit): void {
    const height = parseHeight(values.height, values.lengthUnit);
    setValues({
      lengthUnit,
      height: height.isValid ? convertHeightToText(height.value, lengthUnit) : values.height,
    });
  }

  function changeWeightUnit(weightUnit: WeightUnit): void {
    function convertText(text: QuantityText): QuantityText {
      const weight = parseWeight(text, values.weightUnit);
      return weight.isValid ? convertWeightToText(weight.value, weightUnit) : text;
    }
    setValues({
      weightUnit,
      weight: convertText(values.weight),
      goalWeight: convertText(values.goalWeight),
    });
  }

  return (
    <>
      <Card>
        <SegmentedControl
          accessibilityLabel="Length unit"
          options={LENGTH_UNIT_OPTIONS}
          value={values.lengthUnit}
          onChange={changeLengthUnit}
        />
        <HeightField
          label="Height"
          unit={values.lengthUnit}
          value={values.height}
          error={errors.height}
          onChange={(height) => setValues({ height })}
        />
      </Card>
      <Card>
        <SegmentedControl
          accessibilityLabel="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
          value={values.weightUnit}
          onChange={changeWeightUnit}
        />
        <WeightField
          label="Current weight"
          unit={values.weightUnit}
          value={values.weight}
          error={errors.weight}
          onChange={(weight) => setValues({ weight })}
        />
        <WeightField
          label="Goal weight"
          unit={values.weightUnit}
          value={values.goalWeight}
          error={errors.goalWeight}
          onChange={(goalWeight) => setValues({ goalWeight })}
        />
      </Card>
    </>
  );
}
