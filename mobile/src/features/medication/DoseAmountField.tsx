import { findMedicineProduct, formatDose, parseNumber, RANGES } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Chip, Column, NumberField, Row } from '@/design';

interface DoseAmountFieldProps {
  label: string;
  productId: string | null;
  text: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
}

/** An amount in milligrams, with the product's strengths as shortcuts. */
export function DoseAmountField({
  productId,
  text,
  onChangeText,
  ...fieldProps
}: DoseAmountFieldProps): ReactNode {
  const strengthsMg = findMedicineProduct(productId)?.strengthsMg ?? [];
  const amount = parseNumber(text, RANGES.doseMg);
  return (
    <Column gap="md">
      <NumberField {...fieldProps} suffix="mg" value={text} onChangeText={onChangeText} />
      {strengthsMg.length > 0 && (
        <Row isWrapping role="radiogroup" aria-label="Strengths">
          {strengthsMg.map((strengthMg) => (
            <Chip
              key={strengthMg}
              role="radio"
              label={formatDose(strengthMg)}
              isSelected={amount.isValid && amount.value === strengthMg}
              onPress={() => onChangeText(String(strengthMg))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
