import { MAX_NAME_LENGTH, roundTo, type FoodItem } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, NumberField, Row, TextField } from '@/design';
import { useParsedForm } from '@/features/forms/useParsedForm';

import { parseFoodForm, type FoodFormValues } from './parseFoodForm';

interface FoodFormProps {
  /** The food to edit, or only the name of a new one. */
  initialItem: Partial<FoodItem>;
  onSubmit: (item: FoodItem) => void;
}

function formatFigure(value: number | null | undefined, decimalCount = 1): string {
  return value === null || value === undefined ? '' : String(roundTo(value, decimalCount));
}

function getInitialValues(item: Partial<FoodItem>): FoodFormValues {
  return {
    name: item.name ?? '',
    proteinG: formatFigure(item.proteinG),
    fibreG: formatFigure(item.fibreG),
    kcal: formatFigure(item.kcal, 0),
    grams: item.grams ? formatFigure(item.grams) : '',
  };
}

export function FoodForm({ initialItem, onSubmit }: FoodFormProps): ReactNode {
  const { values, errors, setValues, submit } = useParsedForm(
    getInitialValues(initialItem),
    parseFoodForm,
  );

  function renderFigure(
    name: keyof FoodFormValues,
    label: string,
    suffix: string,
    hint?: string,
  ): ReactNode {
    return (
      <Column isFlexible>
        <NumberField
          label={label}
          suffix={suffix}
          hint={hint}
          isInteger={name === 'kcal'}
          value={values[name]}
          error={errors[name]}
          onChangeText={(text) => setValues({ [name]: text })}
        />
      </Column>
    );
  }

  return (
    <>
      <TextField
        label="Food"
        placeholder="Protein bar"
        maxLength={MAX_NAME_LENGTH}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => setValues({ name })}
      />
      <Row gap="md" style={styles.figures}>
        {renderFigure('proteinG', 'Protein', 'g')}
        {renderFigure('kcal', 'Energy', 'kcal')}
      </Row>
      <Row gap="md" style={styles.figures}>
        {renderFigure('fibreG', 'Fibre', 'g', 'Optional')}
        {renderFigure('grams', 'Weight', 'g', 'Optional')}
      </Row>
      <Button
        label="Done"
        onPress={() => submit((item) => onSubmit({ ...initialItem, ...item }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });
