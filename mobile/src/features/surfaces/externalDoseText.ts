import {
  formatDose,
  getLocalDate,
  type DoseDoubt,
  type DoseOffer,
  type ExternalDose,
  type ExternalDoseSource,
  type LocalDate,
} from '@evenweek/domain';

import { formatClockTime } from '@/design';
import { formatDoseMoment, formatOnDate } from '@/features/dose/doseText';

const SOURCE_NAMES: Record<ExternalDoseSource, string> = {
  widget: 'your widget',
  watch: 'your watch',
  voice: 'your voice assistant',
  reminder: 'your reminder',
};

export function describeLoggedDose({ doseMg, source }: ExternalDose): string {
  return `${formatDose(doseMg)} logged from ${SOURCE_NAMES[source]}`;
}

export function describeTapMoment(
  { takenAtMs }: ExternalDose,
  today: LocalDate,
  timeZone: string,
): string {
  return `${formatOnDate(getLocalDate(takenAtMs, timeZone), today)} at ${formatClockTime(takenAtMs)}`;
}

export function describeTapSource({ source }: ExternalDose): string {
  return `From ${SOURCE_NAMES[source]}`;
}

export function describeDoubt(dose: DoseOffer, doubt: DoseDoubt, today: LocalDate): string {
  switch (doubt.type) {
    case 'duplicate':
      return `You already logged ${formatDose(doubt.duplicateOf.doseMg)} ${formatDoseMoment(doubt.duplicateOf, today)}. Was this another dose?`;
    case 'amount':
      return `Your records show both ${formatDose(dose.doseMg)} and ${formatDose(doubt.otherDoseMg)}. Which amount did you take?`;
    case 'medicine':
      return 'Your medicine has changed. Which one did you take, and how much?';
    case 'schedule':
      return 'It falls between two of your usual days, so it could be late or early.';
  }
}
