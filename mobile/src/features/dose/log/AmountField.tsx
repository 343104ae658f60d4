import {
  findMedicineProduct,
  formatDose,
  parseNumber,
  RANGES,
  type Medication,
} from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Chip, Column, NumberField, Row } from '@/design';

interface AmountFieldProps {
  medication: Medication;
  text: string;
  error?: string;
  /** Replaces the product's strengths as the shortcuts. */
  shortcutsMg?: readonly number[];
  onChangeText: (text: string) => void;
}

export function AmountField({
  medication,
  text,
  error,
  shortcutsMg,
  onChangeText,
}: AmountFieldProps): ReactNode {
  const amountsMg = shortcutsMg ?? findMedicineProduct(medication.productId)?.strengthsMg ?? [];
  const amount = parseNumber(text, RANGES.doseMg);
  return (
    <Column gap="sm">
      <NumberField
        label="Amount"
        suffix="mg"
        value={text}
        error={error}
        hint={
          amountsMg.length === 0
            ? 'In mg, as on your prescription. Not units or clicks.'
            : undefined
        }
        onChangeText={onChangeText}
      />
      {amountsMg.length > 0 && (
        <Row isWrapping role="radiogroup" aria-label="Strengths">
          {amountsMg.map((doseMg) => (
            <Chip
              key={doseMg}
              role="radio"
              label={formatDose(doseMg)}
              isSelected={amount.isValid && amount.value === doseMg}
              onPress={() => onChangeText(String(doseMg))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
