import {
  countDaysBetween,
  createSave,
  formatCount,
  formatLocalDate,
  getDoseNoun,
  getNextDose,
  type DoseLog,
  type LocalDate,
  type Medication,
  type NextDose,
} from '@evenweek/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, Card, DateField, Notice, Screen, useDiscardGuard } from '@/design';
import { useParsedForm } from '@/features/forms/useParsedForm';
import {
  convertScheduleToValues,
  parseSchedule,
  type ScheduleSettings,
} from '@/features/medication/medicineForm';
import { ScheduleFields } from '@/features/medication/ScheduleFields';
import { writeWithUndo } from '@/features/undo/undo';
import { useNowMs, useTimeZone, useToday } from '@/services/clock';

import { DoseStateScreen } from '../DoseStateScreen';
import { filterByMedication, type DoseState } from '../queries';

const TITLE = 'Schedule';

function hasDifferentDays(medication: Medication, schedule: ScheduleSettings): boolean {
  if (schedule.frequency !== medication.frequency) return true;
  if (schedule.frequency === 'weekly') return schedule.shotWeekday !== medication.shotWeekday;
  return schedule.frequency === 'interval' && schedule.intervalDays !== medication.intervalDays;
}

function describeGap(nextDose: NextDose, lastDose: DoseLog | undefined): string {
  if (!lastDose) return 'Your countdown and reminders will follow it.';
  const gap = formatCount(countDaysBetween(lastDose.localDate, nextDose.date), 'day');
  return `That’s ${gap} after your last one. Your prescriber or pharmacist can tell you how far apart doses should be.`;
}

function ScheduleContent({ history, summary: { medication } }: DoseState): ReactNode {
  const store = useStore();
  const today = useToday();
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  const form = useParsedForm(convertScheduleToValues(medication), parseSchedule);
  const [startDate, setStartDate] = useState<LocalDate>(
    medication.scheduleStartDate > today ? medication.scheduleStartDate : today,
  );
  const { discardSheet, closeScreen } = useDiscardGuard(form.isDirty);
  const doses = filterByMedication(history.doses, medication.id);

  /** New days restart the schedule, and the last dose stops filling a date of the old one. A new time changes nothing else. */
  function applySchedule(schedule: ScheduleSettings): {
    medication: Medication;
    lastDoses: DoseLog[];
  } {
    if (!hasDifferentDays(medication, schedule))
      return { medication: { ...medication, ...schedule }, lastDoses: doses.slice(0, 1) };
    const lastDoses = doses
      .slice(0, 1)
      .map((dose) =>
        dose.scheduledDate > dose.localDate ? { ...dose, scheduledDate: dose.localDate } : dose,
      );
    return { medication: { ...medication, ...schedule, scheduleStartDate: startDate }, lastDoses };
  }

  async function saveSchedule(schedule: ScheduleSettings): Promise<void> {
    const change = applySchedule(schedule);
    const doseWrites = change.lastDoses
      .filter((dose) => !doses.includes(dose))
      .map((dose) => createSave('doseLog', dose));
    await writeWithUndo(
      store,
      [createSave('medication', change.medication), ...doseWrites],
      'Schedule saved',
    );
    closeScreen();
  }

  const parsed = parseSchedule(form.values);
  const preview = parsed.isValid ? applySchedule(parsed.value) : null;
  const nextDose = preview && getNextDose(preview.medication, preview.lastDoses, nowMs, timeZone);
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save schedule" onPress={() => form.submit(saveSchedule)} />}
    >
      <Card>
        <ScheduleFields form={form} route={medication.route} />
        {parsed.isValid && hasDifferentDays(medication, parsed.value) && (
          <DateField
            label="New schedule starts"
            value={startDate}
            minimumDate={today}
            onChange={setStartDate}
          />
        )}
      </Card>
      {nextDose && (
        <Notice
          icon={CalendarClock}
          title={`Next ${getDoseNoun(medication.route)}: ${formatLocalDate(nextDose.date, 'EEEE d MMM')}`}
          message={describeGap(nextDose, doses[0])}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

export function ScheduleScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={ScheduleContent} />;
}
