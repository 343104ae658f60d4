import { formatLocalDate, type DayPlan, type PlanEntry } from '@evenweek/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';

import {
  Badge,
  Button,
  Column,
  EmptyState,
  navigateBack,
  Notice,
  Row,
  Screen,
  SegmentedControl,
  Skeleton,
  Text,
} from '@/design';
import { PremiumGate } from '@/features/premium/PremiumOffer';
import { useIsPremium } from '@/features/premium/useIsPremium';
import { useToday } from '@/services/clock';

import { HeaderAction } from './HeaderAction';
import { MealArt } from './MealArt';
import { formatCuisine, formatRoundedProtein, SLOT_LABELS, TAG_CONTENT } from './planText';
import { usePlan, type Plan } from './queries';
import { AllergenCard, IngredientList, NutrientCard, StepList } from './RecipeDetails';
import { SwapSheet } from './SwapSheet';
import { UncertainTermNotices } from './UncertainTermNotices';
import { useMealLogging } from './useMealLogging';

const EATEN_FRACTIONS = [
  { value: 0.25, label: 'A quarter' },
  { value: 0.5, label: 'Half' },
  { value: 0.75, label: 'Most' },
  { value: 1, label: 'All of it' },
];

function LogControls({ plan, entry }: { plan: Plan; entry: PlanEntry }): ReactNode {
  const [fraction, setFraction] = useState(1);
  const { logEntry, removeLog } = useMealLogging(plan);
  const { mealLogId } = entry;
  if (mealLogId) {
    return (
      <>
        <Text variant="captionStrong" color="primary" isCentered>
          Eaten · {formatRoundedProtein(entry)} logged
        </Text>
        <Button label="Mark as not eaten" variant="soft" onPress={() => removeLog(mealLogId)} />
      </>
    );
  }

  async function logAndClose(): Promise<void> {
    await logEntry(entry, fraction);
    navigateBack();
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="How much you ate"
        options={EATEN_FRACTIONS}
        value={fraction}
        onChange={setFraction}
      />
      <Button
        label={`Log meal · ${Math.round(entry.proteinG * fraction)} g protein`}
        icon={Check}
        onPress={logAndClose}
      />
    </>
  );
}

function MealDetail({
  plan,
  day,
  entry,
}: {
  plan: Plan;
  day: DayPlan;
  entry: PlanEntry;
}): ReactNode {
  const today = useToday();
  const isPremium = useIsPremium();
  const [isSwapping, setIsSwapping] = useState(false);
  const { meal, mealLogId } = entry;
  const { reviewedBy } = plan.catalogue;
  const tag = TAG_CONTENT[day.tag];
  const cuisine = formatCuisine(meal);
  const isToday = day.date === today;
  const slotLabel = entry.slot === 'topUp' ? 'Top-up' : SLOT_LABELS[entry.slot];

  return (
    <Screen
      title={slotLabel}
      headerRight={
        !mealLogId && (
          <HeaderAction
            label="Swap"
            icon={RefreshCw}
            onPress={() => (isPremium ? setIsSwapping(true) : router.push('/paywall'))}
          />
        )
      }
      footer={isToday && <LogControls plan={plan} entry={entry} />}
    >
      <MealArt meal={meal} isHero />
      <Column gap="xxs">
        <Text variant="caption" color="textMuted">
          {isToday ? 'Today' : formatLocalDate(day.date, 'EEEE d MMMM')}
        </Text>
        <Text role="heading" variant="heading">
          {meal.title}
        </Text>
      </Column>
      {meal.steps.length === 0 ? (
        <Notice message="This recipe is no longer in the collection. What you logged is unchanged." />
      ) : (
        <>
          <Row isWrapping gap="xs">
            <Badge label={tag.label} icon={tag.icon} tone={tag.tone} />
            <Badge label={`${meal.minutes} min`} icon={Clock} />
            {cuisine && <Badge label={cuisine} />}
          </Row>
          <NutrientCard entry={entry} />
          <IngredientList entry={entry} />
          <StepList steps={meal.steps} />
          <AllergenCard meal={meal} />
          <UncertainTermNotices listName="allergies" terms={plan.input.preferences.allergies} />
          <Text variant="caption" color="textMuted" isCentered>
            Nutrition is estimated from USDA figures.{reviewedBy && ` Reviewed by ${reviewedBy}.`}
          </Text>
        </>
      )}
      <SwapSheet
        plan={plan}
        day={day}
        entry={isSwapping ? entry : undefined}
        onClose={() => setIsSwapping(false)}
      />
    </Screen>
  );
}

export function MealDetailScreen(): ReactNode {
  const params = useLocalSearchParams<{ date?: string; slot?: string }>();
  const today = useToday();
  const plan = usePlan();
  const day = plan?.week.find(({ date }) => date === params.date);
  const entry = day?.entries.find(({ slot }) => slot === params.slot);

  if (!plan) {
    return (
      <Screen>
        <Skeleton height={196} />
        <Skeleton height={320} />
      </Screen>
    );
  }
  if (!day || !entry) {
    return (
      <Screen title="Meal">
        <EmptyState
          icon={Utensils}
          title="This meal isn’t in your plan any more"
          message="Your plan moves on each day, and follows your doses and preferences."
        >
          <Button label="See today’s meals" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }
  const detail = <MealDetail plan={plan} day={day} entry={entry} />;
  return day.date === today ? (
    detail
  ) : (
    <PremiumGate feature="plan" title="Meal">
      {detail}
    </PremiumGate>
  );
}
