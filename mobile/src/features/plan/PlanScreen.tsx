import { regenerateWeek, type LocalDate, type MealSlot } from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { IconButton, ListCard, ListRow, Screen, Skeleton, Text } from '@/design';
import { PremiumGate } from '@/features/premium/PremiumOffer';
import { useProfile } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';

import { DayNotices } from './DayNotices';
import { DaySummaryCard } from './DaySummaryCard';
import { HeaderAction } from './HeaderAction';
import { LogToggleButton } from './LogToggleButton';
import { MEAL_CARD_HEIGHT, MealCard } from './MealCard';
import { createPlanWrites, usePlan, type Plan } from './queries';
import { SwapSheet } from './SwapSheet';
import { WeekStrip } from './WeekStrip';

const TITLE = 'Your week';

function PlanActions({ plan }: { plan: Plan }): ReactNode {
  const store = useStore();
  const { cycleTracking } = useProfile();

  function regeneratePlan(): Promise<void> {
    const week = regenerateWeek(plan.input, plan.week, randomUUID());
    return writeWithUndo(store, createPlanWrites(plan, week), 'Your week has new meals');
  }

  return (
    <ListCard>
      <ListRow
        icon={Shuffle}
        title="Regenerate plan"
        subtitle="Keeps swaps and eaten meals"
        onPress={regeneratePlan}
      />
      <ListRow
        icon={SlidersHorizontal}
        title="Food preferences"
        subtitle="Cuisines, allergies, dislikes and diet"
        onPress={() => router.push('/settings/food')}
      />
      {cycleTracking && (
        <ListRow
          icon={CalendarHeart}
          tone="protein"
          title="Your cycle"
          subtitle="Periods, and what your phase changes"
          onPress={() => router.push('/cycle')}
        />
      )}
    </ListCard>
  );
}

function WeekPlan({ plan }: { plan: Plan }): ReactNode {
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [swappedSlot, setSwappedSlot] = useState<MealSlot | null>(null);
  const day = plan.week.find(({ date }) => date === selectedDate) ?? plan.week[0];
  if (!day) return null;

  return (
    <>
      <WeekStrip week={plan.week} selectedDate={day.date} onSelect={setSelectedDate} />
      <DaySummaryCard day={day} />
      <DayNotices day={day} input={plan.input} />
      {day.entries.map((entry) => (
        <MealCard key={entry.slot} date={day.date} entry={entry}>
          {entry.mealLogId ? (
            <LogToggleButton plan={plan} entry={entry} />
          ) : (
            <IconButton
              icon={RefreshCw}
              accessibilityLabel={`Swap ${entry.meal.title}`}
              onPress={() => setSwappedSlot(entry.slot)}
            />
          )}
        </MealCard>
      ))}
      <PlanActions plan={plan} />
      <Text variant="caption" color="textMuted" isCentered>
        Gentle and full days are a planning aid. Your own appetite is the better guide.
      </Text>
      <SwapSheet
        plan={plan}
        day={day}
        entry={day.entries.find(({ slot }) => slot === swappedSlot)}
        onClose={() => setSwappedSlot(null)}
      />
    </>
  );
}

function UnlockedPlanScreen(): ReactNode {
  const plan = usePlan();
  return (
    <Screen
      isTab
      title={TITLE}
      headerRight={
        <HeaderAction
          label="Grocery list"
          icon={ShoppingBasket}
          onPress={() => router.push('/grocery')}
        />
      }
    >
      {plan ? (
        <WeekPlan plan={plan} />
      ) : (
        [78, 128, MEAL_CARD_HEIGHT, MEAL_CARD_HEIGHT, MEAL_CARD_HEIGHT].map((height, index) => (
          <Skeleton key={index} height={height} />
        ))
      )}
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  return (
    <PremiumGate feature="plan" title={TITLE} isTab>
      <UnlockedPlanScreen />
    </PremiumGate>
  );
}
