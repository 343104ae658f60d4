import type { LengthUnit, QuantityText, WeightUnit } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Column, Field, NumberField, Row, TextBox, type FieldProps } from '@/design';

interface QuantityFieldProps extends FieldProps {
  value: QuantityText;
  onChange: (value: QuantityText) => void;
}

interface UnitName {
  symbol: string;
  name: string;
}

function CompoundField({
  value,
  onChange,
  major,
  minor,
  ...fieldProps
}: QuantityFieldProps & { major: UnitName; minor: UnitName }): ReactNode {
  const isInvalid = Boolean(fieldProps.error);
  return (
    <Field {...fieldProps}>
      <Row gap="md">
        <Column isFlexible>
          <TextBox
            accessibilityLabel={`${fieldProps.label}, ${major.name}`}
            inputMode="numeric"
            maxLength={3}
            suffix={major.symbol}
            isInvalid={isInvalid}
            value={value.major}
            onChangeText={(text) => onChange({ ...value, major: text })}
          />
        </Column>
        <Column isFlexible>
          <TextBox
            accessibilityLabel={`${fieldProps.label}, ${minor.name}`}
            inputMode="decimal"
            maxLength={5}
            suffix={minor.symbol}
            isInvalid={isInvalid}
            value={value.minor}
            onChangeText={(text) => onChange({ ...value, minor: text })}
          />
        </Column>
      </Row>
    </Field>
  );
}

function SimpleField({
  value,
  onChange,
  ...props
}: QuantityFieldProps & { suffix: string }): ReactNode {
  return (
    <NumberField
      {...props}
      value={value.major}
      onChangeText={(major) => onChange({ major, minor: '' })}
    />
  );
}

export function WeightField({
  unit,
  ...props
}: QuantityFieldProps & { unit: WeightUnit }): ReactNode {
  if (unit !== 'st') return <SimpleField {...props} suffix={unit} />;
  return (
    <CompoundField
      {...props}
      major={{ symbol: 'st', name: 'stone' }}
      minor={{ symbol: 'lb', name: 'pounds' }}
    />
  );
}

export function HeightField({
  unit,
  ...props
}: QuantityFieldProps & { unit: LengthUnit }): ReactNode {
  if (unit === 'cm') return <SimpleField {...props} suffix={unit} />;
  return (
    <CompoundField
      {...props}
      major={{ symbol: 'ft', name: 'feet' }}
      minor={{ symbol: 'in', name: 'inches' }}
    />
  );
}
