import {
  canMoveShotDay,
  formatCount,
  formatRelativeDate,
  getDoseNoun,
  getWeekday,
  isRepeatedDose,
  listEarlierDoses,
  WEEKDAY_NAMES,
} from '@evenweek/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import { useLocalValue, writeLocalValue, type LocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { Button, Notice } from '@/design';
import { useToday } from '@/services/clock';

import { deleteDose, moveShotDay } from './doseActions';
import { formatDoseMoment, formatOnDate } from './doseText';
import { filterByMedication, type DoseState } from './queries';
import { resumeMedication } from './schedule/medicationActions';

/** The id of the dose for which the member kept their shot day. */
const KEPT_SHOT_DAY_DOSE_ID: LocalValue<string> = { key: 'keptShotDayDoseId', defaultValue: '' };
/** The id of the dose that the member confirmed is not a second log of the previous one. */
const KEPT_REPEATED_DOSE_ID: LocalValue<string> = { key: 'keptRepeatedDoseId', defaultValue: '' };
/** The id of the medication whose earlier doses the member declined to add. */
const DECLINED_EARLIER_DOSES_ID: LocalValue<string> = {
  key: 'declinedEarlierDosesId',
  defaultValue: '',
};

export function ScheduleStatusNotice({ summary: { medication, nextDose } }: DoseState): ReactNode {
  const store = useStore();
  const today = useToday();
  const suspendedDate = medication.endDate ?? medication.pausedDate;
  if (suspendedDate !== null) {
    return (
      <Notice
        icon={Pause}
        title={`${medication.name} ${medication.endDate ? 'stopped' : 'paused'} ${formatOnDate(suspendedDate, today)}`}
        message="Nothing is due, and dose reminders are off. Check with your prescriber before you restart."
      >
        <Button
          isCompact
          variant="outline"
          label="Resume schedule"
          onPress={() => resumeMedication(store, medication, today)}
        />
      </Notice>
    );
  }
  if (nextDose?.state !== 'overdue') return null;
  return (
    <Notice
      tone="full"
      icon={ClockAlert}
      title={`Due since ${formatRelativeDate(nextDose.date, today)}`}
      message={`The estimate leaves this ${getDoseNoun(medication.route)} out until you log it. If you missed it, your prescriber or pharmacist can tell you what to do.`}
    />
  );
}

/** Two devices that are offline can each log the same dose, and neither can ask for confirmation. */
export function RepeatedDoseNotice({ history, summary: { medication } }: DoseState): ReactNode {
  const store = useStore();
  const today = useToday();
  const keptDoseId = useLocalValue(KEPT_REPEATED_DOSE_ID);
  const [dose, previousDose] = filterByMedication(history.doses, medication.id);
  if (!dose || !previousDose || !isRepeatedDose(medication, dose, previousDose)) return null;
  if (keptDoseId === undefined || keptDoseId === dose.id) return null;
  const noun = getDoseNoun(medication.route);
  return (
    <Notice
      tone="full"
      icon={CopyCheck}
      title={`Same ${noun} logged twice?`}
      message={`One is logged ${formatDoseMoment(previousDose, today)} and another ${formatDoseMoment(dose, today)}. Your estimate counts both. If you did take two, contact your prescriber or pharmacist now.`}
    >
      <Button
        isCompact
        variant="outline"
        label="Delete the second"
        onPress={() => deleteDose(store, dose)}
      />
      <Button
        isCompact
        variant="plain"
        label="Keep both"
        onPress={() => writeLocalValue(store, KEPT_REPEATED_DOSE_ID, dose.id)}
      />
    </Notice>
  );
}

export function ShotDayNotice({
  history,
  summary: { medication, nextDose },
}: DoseState): ReactNode {
  const store = useStore();
  const keptDoseId = useLocalValue(KEPT_SHOT_DAY_DOSE_ID);
  const [dose] = filterByMedication(history.doses, medication.id);
  if (!dose || keptDoseId === undefined || keptDoseId === dose.id || nextDose?.state !== 'upcoming')
    return null;
  // A dose from before the current schedule began was not off its day.
  if (dose.localDate <= medication.scheduleStartDate || !canMoveShotDay(medication, dose, []))
    return null;
  const noun = getDoseNoun(medication.route);
  const takenDay = WEEKDAY_NAMES[getWeekday(dose.localDate)];
  const scheduledDay = WEEKDAY_NAMES[medication.shotWeekday];
  return (
    <Notice
      icon={CalendarClock}
      title={`Move your ${noun} day?`}
      message={`Your last ${noun} was on a ${takenDay}. Your schedule still says ${scheduledDay}.`}
    >
      <Button
        isCompact
        variant="outline"
        label={`Move to ${takenDay}`}
        onPress={() => moveShotDay(store, medication, dose)}
      />
      <Button
        isCompact
        variant="plain"
        label={`Keep ${scheduledDay}`}
        onPress={() => writeLocalValue(store, KEPT_SHOT_DAY_DOSE_ID, dose.id)}
      />
    </Notice>
  );
}

export function EarlierDosesNotice({ history, summary: { medication } }: DoseState): ReactNode {
  const store = useStore();
  const today = useToday();
  const declinedId = useLocalValue(DECLINED_EARLIER_DOSES_ID);
  const doseCount = listEarlierDoses(
    medication,
    [],
    filterByMedication(history.doses, medication.id),
    today,
  ).length;
  if (doseCount === 0 || declinedId === undefined || declinedId === medication.id) return null;
  return (
    <Notice
      icon={CalendarPlus}
      title="Started before you joined?"
      message={`Your schedule suggests ${formatCount(doseCount, 'earlier dose')}. Add what you took and your chart is right from today.`}
    >
      <Button
        isCompact
        variant="outline"
        label="Review doses"
        onPress={() => router.push('/dose/earlier')}
      />
      <Button
        isCompact
        variant="plain"
        label="No thanks"
        onPress={() => writeLocalValue(store, DECLINED_EARLIER_DOSES_ID, medication.id)}
      />
    </Notice>
  );
}
