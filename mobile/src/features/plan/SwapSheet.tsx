import { listSwapOptions, swapMeal, type DayPlan, type PlanEntry } from '@evenweek/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, EmptyState, Icon, Sheet, Text } from '@/design';
import { writeWithUndo } from '@/features/undo/undo';

import { MealSummary } from './MealSummary';
import { formatCuisine, SLOT_LABELS, TAG_CONTENT } from './planText';
import { createPlanWrites, type Plan } from './queries';

const PAGE_SIZE = 3;

interface SwapProps {
  plan: Plan;
  day: DayPlan;
  entry: PlanEntry;
  onClose: () => void;
}

function SwapOptions({ plan, day, entry, onClose }: SwapProps): ReactNode {
  const store = useStore();
  const [pageIndex, setPageIndex] = useState(0);
  const options = listSwapOptions(plan.input, plan.week, day.date, entry.slot);
  const pageCount = Math.floor(options.length / PAGE_SIZE);

  async function chooseOption(option: PlanEntry): Promise<void> {
    const week = swapMeal(plan.input, plan.week, day.date, option);
    await writeWithUndo(store, createPlanWrites(plan, week), `Swapped to ${option.meal.title}`);
    onClose();
  }

  if (options.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing else fits"
        message="This is the only recipe that suits both this day and your allergies, diet and dislikes. Having fewer dislikes gives you more choice."
      />
    );
  }
  return (
    <>
      <Text color="textMuted">
        Replace “{entry.meal.title}” with another meal for a{' '}
        {TAG_CONTENT[day.tag].label.toLowerCase()}.
      </Text>
      {options.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((option) => (
        <MealSummary
          key={option.meal.id}
          entry={option}
          caption={[formatCuisine(option.meal), `${option.meal.minutes} min`]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => chooseOption(option)}
        >
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </MealSummary>
      ))}
      {pageCount > 1 && (
        <Button
          label="Show other ideas"
          variant="soft"
          onPress={() => setPageIndex((pageIndex + 1) % pageCount)}
        />
      )}
    </>
  );
}

/** Open while `entry` is set. */
export function SwapSheet({
  entry,
  ...props
}: Omit<SwapProps, 'entry'> & { entry: PlanEntry | undefined }): ReactNode {
  return (
    <Sheet
      isOpen={entry !== undefined}
      onClose={props.onClose}
      title={entry ? `Swap ${SLOT_LABELS[entry.slot].toLowerCase()}` : ''}
    >
      {entry && <SwapOptions entry={entry} {...props} />}
    </Sheet>
  );
}
