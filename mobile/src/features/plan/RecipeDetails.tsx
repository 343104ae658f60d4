import {
  ALLERGEN_LABELS,
  formatNumber,
  formatRecipeAmount,
  formatRecipeStep,
  scaleIngredients,
  type MealTemplate,
  type PlanEntry,
} from '@evenweek/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Card,
  Column,
  createThemedStyles,
  ListCard,
  RADIUS,
  Row,
  SectionHeader,
  SPACING,
  Text,
} from '@/design';

import { useKitchenUnits } from './useKitchenUnits';

/** Shows the whole portion, like the ingredients, however much of it was logged. */
export function NutrientCard({ entry: { meal, servings } }: { entry: PlanEntry }): ReactNode {
  const styles = useStyles();
  const figures = [
    { label: 'Protein', value: `${formatNumber(meal.proteinG * servings)} g` },
    { label: 'Fibre', value: `${formatNumber(meal.fibreG * servings)} g` },
    { label: 'Fat', value: `${formatNumber(meal.fatG * servings)} g` },
    { label: 'kcal', value: formatNumber(meal.kcal * servings) },
  ];
  return (
    <Card style={styles.figures}>
      {figures.map(({ label, value }) => (
        <Column key={label} accessible style={styles.figure}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

export function IngredientList({ entry }: { entry: PlanEntry }): ReactNode {
  const styles = useStyles();
  const units = useKitchenUnits();
  return (
    <>
      <SectionHeader
        title="Ingredients"
        trailing={
          <Text variant="caption" color="textMuted">
            For your portion
          </Text>
        }
      />
      <ListCard>
        {scaleIngredients(entry).map(({ id, name, qty, unit }) => (
          <Row key={id} gap="xxs" isWrapping accessible style={styles.ingredient}>
            <Text style={styles.ingredientName}>{name}</Text>
            <Text variant="bodyStrong" style={styles.amount}>
              {formatRecipeAmount(qty, unit, units)}
            </Text>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

export function StepList({ steps }: { steps: readonly string[] }): ReactNode {
  const styles = useStyles();
  const units = useKitchenUnits();
  return (
    <>
      <SectionHeader title="Method" />
      <Card>
        {steps.map((step, index) => (
          <Row key={index} gap="md" accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
            <Column isFlexible>
              <Text>{formatRecipeStep(step, units)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function AllergenCard({ meal }: { meal: MealTemplate }): ReactNode {
  return (
    <>
      <SectionHeader title="Allergens" />
      <Card>
        {meal.allergens.length === 0 ? (
          <Text>None of the 14 main allergens</Text>
        ) : (
          <Row isWrapping>
            {meal.allergens.map((allergen) => (
              <Badge key={allergen} tone="full" label={ALLERGEN_LABELS[allergen]} />
            ))}
          </Row>
        )}
        <Text variant="caption" color="textMuted">
          Brands differ, so always check the label.
        </Text>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  figure: { flexGrow: 1, alignItems: 'center' },
  ingredient: { paddingVertical: 10 },
  ingredientName: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
  step: { alignItems: 'flex-start' },
  stepNumber: {
    width: 26,
    height: 26,
    marginTop: -1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySoft,
  },
}));
