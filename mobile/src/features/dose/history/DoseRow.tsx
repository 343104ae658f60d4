import { formatDose, SITE_LABELS, type DoseLog, type Medication } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { formatClockTime, ListRow } from '@/design';
import { useToday } from '@/services/clock';

import { openDose } from '../doseActions';
import { formatDoseTiming, formatShortDate } from '../doseText';

interface DoseRowProps {
  dose: DoseLog;
  medications: readonly Medication[];
  trailing?: ReactNode;
}

export function DoseRow({ dose, medications, trailing }: DoseRowProps): ReactNode {
  const today = useToday();
  const medication = medications.find(({ id }) => id === dose.medicationId);
  const details = [
    medications.length > 1 && medication?.name,
    formatClockTime(dose.takenAtMs),
    dose.site && SITE_LABELS[dose.site],
    formatDoseTiming(dose, medication),
  ];
  return (
    <ListRow
      title={`${formatDose(dose.doseMg)} · ${formatShortDate(dose.localDate, today, 'EEE d MMM')}`}
      subtitle={[details.filter(Boolean).join(' · '), dose.note].filter(Boolean).join('\n')}
      onPress={() => openDose(dose.id)}
      trailing={trailing}
    />
  );
}
