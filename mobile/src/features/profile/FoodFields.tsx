import {
  ALLERGEN_LABELS,
  ALLERGENS,
  CUISINE_LABELS,
  CUISINES,
  DIET_LABELS,
  DIETS,
  isAllergen,
  MAX_NAME_LENGTH,
  type TermListName,
} from '@evenweek/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import {
  Chip,
  ChoiceChips,
  Column,
  Field,
  IconButton,
  Row,
  SegmentedControl,
  TextBox,
  ToggleChips,
  type FieldProps,
} from '@/design';
import type { FormFields } from '@/features/forms/formResult';
import { useDebouncedText } from '@/features/forms/useDebouncedText';
import { UncertainTermNotices } from '@/features/plan/UncertainTermNotices';

import { addAllergies, addTerms, type FoodValues } from './foodForm';

const DIET_OPTIONS = DIETS.map((value) => ({ value, label: DIET_LABELS[value] }));
const CUISINE_OPTIONS = CUISINES.map((value) => ({ value, label: CUISINE_LABELS[value] }));
const ALLERGEN_OPTIONS = ALLERGENS.map((value) => ({ value, label: ALLERGEN_LABELS[value] }));
const MEAL_COUNT_OPTIONS = [2, 3, 4, 5].map((value) => ({ value, label: `${value} meals` }));
const TYPING_PAUSE_MS = 700;

export function TasteFields({
  form: { values, setValues },
}: {
  form: FormFields<FoodValues>;
}): ReactNode {
  return (
    <Column gap="xl">
      <ChoiceChips
        label="What you eat"
        options={DIET_OPTIONS}
        value={values.diet}
        onChange={(diet) => setValues({ diet })}
      />
      <ToggleChips
        label="Cuisines you like"
        hint="Choose any, or none for a bit of everything."
        options={CUISINE_OPTIONS}
        values={values.cuisines}
        onChange={(cuisines) => setValues({ cuisines })}
      />
      <Field
        label="Meals a day"
        hint="Smaller, more frequent meals make it easier to reach your protein."
      >
        <SegmentedControl
          accessibilityLabel="Meals a day"
          options={MEAL_COUNT_OPTIONS}
          value={values.mealsPerDay}
          onChange={(mealsPerDay) => setValues({ mealsPerDay })}
        />
      </Field>
    </Column>
  );
}

interface TermListFieldProps extends FieldProps {
  listName: TermListName;
  placeholder: string;
  terms: readonly string[];
  text: string;
  onChangeText: (text: string) => void;
  onAdd: () => void;
  onRemove: (term: string) => void;
}

function TermListField({
  listName,
  placeholder,
  terms,
  text,
  onChangeText,
  onAdd,
  onRemove,
  ...fieldProps
}: TermListFieldProps): ReactNode {
  // Text that is not yet added is also saved, so it is checked too.
  const debouncedText = useDebouncedText(text, TYPING_PAUSE_MS);
  return (
    <Field {...fieldProps}>
      <Row>
        <Column isFlexible>
          <TextBox
            accessibilityLabel={fieldProps.label}
            placeholder={placeholder}
            autoCapitalize="none"
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            submitBehavior="submit"
            value={text}
            onChangeText={onChangeText}
            onSubmitEditing={onAdd}
          />
        </Column>
        <IconButton
          icon={Plus}
          variant="soft"
          accessibilityLabel={`Add to ${fieldProps.label.toLowerCase()}`}
          isDisabled={text.trim() === ''}
          onPress={onAdd}
        />
      </Row>
      {terms.length > 0 && (
        <Row isWrapping>
          {terms.map((term) => (
            <Chip
              key={term}
              label={term}
              accessibilityLabel={`Remove ${term}`}
              icon={X}
              isSelected
              onPress={() => onRemove(term)}
            />
          ))}
        </Row>
      )}
      <UncertainTermNotices listName={listName} terms={addTerms(terms, debouncedText)} />
    </Field>
  );
}

export function AvoidanceFields({
  form: { values, errors, setValues },
}: {
  form: FormFields<FoodValues>;
}): ReactNode {
  const { allergies, allergyText, dislikes, dislikeText } = values;
  return (
    <Column gap="xl">
      <ToggleChips<string>
        label="Allergies"
        options={ALLERGEN_OPTIONS}
        values={allergies}
        onChange={(toggledAllergies) => setValues({ allergies: toggledAllergies })}
      />
      <TermListField
        listName="allergies"
        label="Other allergies"
        placeholder="Kiwi, for example"
        error={errors.allergies}
        terms={allergies.filter((allergy) => !isAllergen(allergy))}
        text={allergyText}
        onChangeText={(text) => setValues({ allergyText: text })}
        onAdd={() =>
          setValues({ allergies: addAllergies(allergies, allergyText), allergyText: '' })
        }
        onRemove={(term) =>
          setValues({ allergies: allergies.filter((allergy) => allergy !== term) })
        }
      />
      <TermListField
        listName="dislikes"
        label="Dislikes"
        placeholder="Mushrooms, olives"
        error={errors.dislikes}
        terms={dislikes}
        text={dislikeText}
        onChangeText={(text) => setValues({ dislikeText: text })}
        onAdd={() => setValues({ dislikes: addTerms(dislikes, dislikeText), dislikeText: '' })}
        onRemove={(term) => setValues({ dislikes: dislikes.filter((dislike) => dislike !== term) })}
      />
    </Column>
  );
}
