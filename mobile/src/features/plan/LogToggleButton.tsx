import type { PlanEntry } from '@evenweek/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';

import { IconButton } from '@/design';

import type { Plan } from './queries';
import { useMealLogging } from './useMealLogging';

/** Logs the whole portion, or removes the log of an eaten meal. */
export function LogToggleButton({ plan, entry }: { plan: Plan; entry: PlanEntry }): ReactNode {
  const { logEntry, removeLog } = useMealLogging(plan);
  const { meal, mealLogId } = entry;
  return mealLogId ? (
    <IconButton
      icon={CircleCheck}
      accessibilityLabel={`Mark ${meal.title} as not eaten`}
      onPress={() => removeLog(mealLogId)}
    />
  ) : (
    <IconButton
      icon={CirclePlus}
      accessibilityLabel={`Log ${meal.title}`}
      onPress={() => logEntry(entry, 1)}
    />
  );
}
