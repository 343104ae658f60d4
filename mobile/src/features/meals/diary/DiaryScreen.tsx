import {
  addDaysToDate,
  countDaysBetween,
  formatLocalDate,
  listDates,
  sumNutrients,
  type LocalDate,
} from '@evenweek/domain';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  Row,
  Screen,
  Skeleton,
  Text,
} from '@/design';
import { useTargets } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { DiaryRow } from './DiaryRow';
import { WeekStrip } from './WeekStrip';
import { NutrientRings } from '../NutrientRings';
import { useMealLogsBetween } from '../queries';

const WEEK_DAY_COUNT = 7;

interface DiaryWeekProps {
  dates: LocalDate[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function DiaryWeek({ dates, selectedDate, onSelect }: DiaryWeekProps): ReactNode {
  const targets = useTargets();
  const weekMeals = useMealLogsBetween(dates[0] ?? selectedDate, dates.at(-1) ?? selectedDate);
  if (!targets || !weekMeals) return <Skeleton height={320} />;
  const meals = weekMeals.filter(({ localDate }) => localDate === selectedDate);
  return (
    <>
      <WeekStrip
        dates={dates}
        selectedDate={selectedDate}
        meals={weekMeals}
        proteinTargetG={targets.proteinG}
        onSelect={onSelect}
      />
      {meals.length === 0 ? (
        <EmptyState
          icon={Utensils}
          tone="protein"
          title="No meals on this day"
          message="Describe one in a few words, and its protein and fibre appear here."
        />
      ) : (
        <>
          <Card>
            <NutrientRings dayTotals={sumNutrients(meals)} targets={targets} />
          </Card>
          <ListCard>
            {meals.map((mealLog) => (
              <DiaryRow key={mealLog.id} mealLog={mealLog} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function DiaryScreen(): ReactNode {
  const today = useToday();
  // An offset, not a date, so that the diary moves on at midnight.
  const [daysAgo, setDaysAgo] = useState(0);
  const selectedDate = addDaysToDate(today, -daysAgo);
  const weeksAgo = Math.floor(daysAgo / WEEK_DAY_COUNT);
  const dates = listDates(
    addDaysToDate(today, 1 - (weeksAgo + 1) * WEEK_DAY_COUNT),
    WEEK_DAY_COUNT,
  );

  return (
    <Screen
      title="Food diary"
      headerRight={
        daysAgo > 0 && (
          <Button label="Today" variant="soft" isCompact onPress={() => setDaysAgo(0)} />
        )
      }
      footer={
        <Button
          label="Log a meal"
          icon={Plus}
          onPress={() => router.push({ pathname: '/meal/log', params: { date: selectedDate } })}
        />
      }
    >
      <Row>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous week"
          onPress={() => setDaysAgo(daysAgo + WEEK_DAY_COUNT)}
        />
        <Column isFlexible>
          <Text role="heading" variant="cardTitle" isCentered>
            {formatLocalDate(selectedDate, 'EEEE d MMMM')}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next week"
          isDisabled={weeksAgo === 0}
          onPress={() => setDaysAgo(daysAgo - WEEK_DAY_COUNT)}
        />
      </Row>
      <DiaryWeek
        dates={dates}
        selectedDate={selectedDate}
        onSelect={(date) => setDaysAgo(countDaysBetween(date, today))}
      />
    </Screen>
  );
}
