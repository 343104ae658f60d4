import {
  countDaysBetween,
  formatCount,
  formatLocalDate,
  getDoseNoun,
  getNextDose,
  type DoseLog,
  type Medication,
  type NextDose,
} from '@evenweek/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { Notice } from '@/design';
import { useNowMs, useTimeZone } from '@/services/clock';

import { filterByMedication } from '../queries';

function describeGap(nextDose: NextDose, lastDose: DoseLog | undefined): string {
  if (!lastDose) return 'Your countdown and reminders will follow it.';
  const dayCount = countDaysBetween(lastDose.localDate, nextDose.date);
  const gap = dayCount > 0 ? `${formatCount(dayCount, 'day')} after` : 'the same day as';
  return `That’s ${gap} your last one. Your prescriber or pharmacist can tell you how far apart doses should be.`;
}

interface NextDoseNoticeProps {
  /** With the unsaved changes. */
  medication: Medication;
  /** Newest first. They may belong to other medications. */
  doses: readonly DoseLog[];
}

/** Previews the dose that a form would make due next, and its distance from the last one. */
export function NextDoseNotice({ medication, doses }: NextDoseNoticeProps): ReactNode {
  const medicationDoses = filterByMedication(doses, medication.id);
  const nextDose = getNextDose(medication, medicationDoses, useNowMs(), useTimeZone());
  if (!nextDose) return null;
  return (
    <Notice
      icon={CalendarClock}
      title={`Next ${getDoseNoun(medication.route)}: ${formatLocalDate(nextDose.date, 'EEEE d MMM')}`}
      message={describeGap(nextDose, doses[0])}
    />
  );
}
