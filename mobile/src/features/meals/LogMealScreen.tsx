import { localDateSchema } from '@evenweek/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useToday } from '@/services/clock';

import { EditMealScreen } from './EditMealScreen';
import { NewMealScreen } from './NewMealScreen';

const EARLIER_DAY_MEAL_TIME = '12:00';

/** Edits the meal `id`, or logs a new one: now, or on the earlier day `date`. */
export function LogMealScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; date?: string }>();
  const today = useToday();
  if (typeof params.id === 'string')
    return <EditMealScreen key={params.id} mealLogId={params.id} />;
  const { data: date } = localDateSchema.safeParse(params.date);
  const isEarlierDay = date !== undefined && date >= '1970' && date < today;
  return <NewMealScreen mealTime={isEarlierDay ? { date, time: EARLIER_DAY_MEAL_TIME } : null} />;
}
