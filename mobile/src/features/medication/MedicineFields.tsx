import {
  INGREDIENT_LABELS,
  INGREDIENTS,
  MAX_NAME_LENGTH,
  MEDICINE_PRODUCTS,
  type MedicineProduct,
  type Route,
} from '@evenweek/domain';
import type { ReactNode } from 'react';

import {
  ChoiceChips,
  Column,
  Field,
  FieldError,
  OptionTile,
  Row,
  TextField,
  type Option,
} from '@/design';
import type { FormFields } from '@/features/forms/formResult';

import { OTHER_PRODUCT_ID, type MedicineValues } from './medicineForm';

const PRODUCT_GROUPS: { label: string; includes: (product: MedicineProduct) => boolean }[] = [
  { label: 'Weekly injections', includes: ({ frequency }) => frequency === 'weekly' },
  {
    label: 'Daily injections',
    includes: ({ frequency, route }) => frequency === 'daily' && route === 'injection',
  },
  { label: 'Daily tablets', includes: ({ route }) => route === 'tablet' },
];
const INGREDIENT_OPTIONS = INGREDIENTS.map((value) => ({
  value,
  label: value === 'other' ? 'Other or not sure' : INGREDIENT_LABELS[value],
}));
const ROUTE_OPTIONS: Option<Route>[] = [
  { value: 'injection', label: 'Injection' },
  { value: 'tablet', label: 'Tablet' },
];

export function MedicineFields({
  form: { values, errors, setValues },
}: {
  form: FormFields<MedicineValues>;
}): ReactNode {
  const isOther = values.productId === OTHER_PRODUCT_ID;
  return (
    <Column gap="lg">
      {errors.productId ? <FieldError message={errors.productId} /> : null}
      {PRODUCT_GROUPS.map(({ label, includes }) => (
        <Field key={label} label={label}>
          <Row isWrapping role="radiogroup" aria-label={label}>
            {MEDICINE_PRODUCTS.filter(includes).map(({ id, name, ingredient }) => (
              <OptionTile
                key={id}
                isInGrid
                title={name}
                subtitle={name.includes(ingredient) ? undefined : INGREDIENT_LABELS[ingredient]}
                isSelected={values.productId === id}
                onPress={() => setValues({ productId: id })}
              />
            ))}
          </Row>
        </Field>
      ))}
      <OptionTile
        title="Another medicine"
        isSelected={isOther}
        onPress={() => setValues({ productId: OTHER_PRODUCT_ID })}
      />
      {isOther && (
        <>
          <TextField
            label="Medicine name"
            autoFocus={values.otherName === ''}
            maxLength={MAX_NAME_LENGTH}
            value={values.otherName}
            error={errors.otherName}
            onChangeText={(otherName) => setValues({ otherName })}
          />
          <ChoiceChips
            label="Active ingredient"
            options={INGREDIENT_OPTIONS}
            value={values.otherIngredient}
            onChange={(otherIngredient) => setValues({ otherIngredient })}
          />
          <ChoiceChips
            label="How you take it"
            options={ROUTE_OPTIONS}
            value={values.otherRoute}
            onChange={(otherRoute) => setValues({ otherRoute })}
          />
        </>
      )}
    </Column>
  );
}
