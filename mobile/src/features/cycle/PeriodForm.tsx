import {
  addDaysToDate,
  ASSUMED_PERIOD_DAY_COUNT,
  createDeletion,
  createSave,
  findPeriodError,
  type CycleLog,
  type LocalDate,
} from '@evenweek/domain';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, DateField, playHaptic, SwitchRow } from '@/design';
import { writeWithUndo } from '@/features/undo/undo';
import { useToday } from '@/services/clock';

import { PERIOD_ERRORS } from './cycleText';

interface PeriodFormProps {
  /** A stored period, or a new one whose id is not in `periods`. */
  initialPeriod: CycleLog;
  periods: readonly CycleLog[];
  onDone: () => void;
}

function suggestEndDate(periodStart: LocalDate, today: LocalDate): LocalDate {
  const assumedEndDate = addDaysToDate(periodStart, ASSUMED_PERIOD_DAY_COUNT - 1);
  return assumedEndDate < today ? assumedEndDate : today;
}

export function PeriodForm({ initialPeriod, periods, onDone }: PeriodFormProps): ReactNode {
  const store = useStore();
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const otherPeriods = periods.filter(({ id }) => id !== period.id);
  const isStored = otherPeriods.length < periods.length;
  const errorCode = findPeriodError(period, otherPeriods, today);
  const error = hasSubmitted && errorCode ? PERIOD_ERRORS[errorCode] : null;

  async function savePeriod(): Promise<void> {
    if (errorCode) {
      setHasSubmitted(true);
      playHaptic('refused');
      return;
    }
    await writeWithUndo(
      store,
      [createSave('cycleLog', period)],
      isStored ? 'Period updated' : 'Period logged',
    );
    onDone();
  }

  async function deletePeriod(): Promise<void> {
    await writeWithUndo(store, [createDeletion('cycleLog', period.id)], 'Period deleted');
    onDone();
  }

  return (
    <>
      <DateField
        label="First day"
        value={period.periodStart}
        maximumDate={today}
        error={error?.field === 'start' ? error.message : undefined}
        onChange={(periodStart) => setPeriod({ ...period, periodStart })}
      />
      <SwitchRow
        title="It has ended"
        isOn={period.periodEnd !== null}
        onChange={(hasEnded) =>
          setPeriod({
            ...period,
            periodEnd: hasEnded ? suggestEndDate(period.periodStart, today) : null,
          })
        }
      />
      {period.periodEnd !== null && (
        <DateField
          label="Last day"
          value={period.periodEnd}
          minimumDate={period.periodStart}
          maximumDate={today}
          error={error?.field === 'end' ? error.message : undefined}
          onChange={(periodEnd) => setPeriod({ ...period, periodEnd })}
        />
      )}
      <Button label="Save period" onPress={savePeriod} />
      {isStored && <Button label="Delete period" variant="dangerSoft" onPress={deletePeriod} />}
    </>
  );
}
