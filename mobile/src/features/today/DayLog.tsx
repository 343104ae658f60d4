import {
  createDeletion,
  formatDose,
  formatMeasurement,
  formatNumber,
  formatSeverity,
  formatVolume,
  MEASUREMENT_LABELS,
  SITE_LABELS,
  SYMPTOM_LABELS,
  type Units,
  type WaterLog,
} from '@evenweek/domain';
import { router, type Href } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import {
  Button,
  Card,
  EmptyState,
  formatClockTime,
  IconButton,
  ListCard,
  ListRow,
  SectionHeader,
  Skeleton,
  type IconComponent,
  type Tone,
} from '@/design';
import { useProfile } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';
import { WaterSheet } from '@/features/water/WaterSheet';
import { useToday } from '@/services/clock';

import { useDayLog, type DayLogEntry } from './dayLogQueries';

const COLLAPSED_ENTRY_COUNT = 6;

interface EntryDescription {
  icon: IconComponent;
  tone: Tone;
  title: string;
  detail: string | null;
}

const EDIT_PATHS = {
  doseLog: '/dose/log',
  mealLog: '/meal/log',
  symptomLog: '/symptoms',
  measurement: '/measurement/log',
} satisfies Record<string, Href>;

function describeEntry(entry: DayLogEntry, units: Units): EntryDescription {
  switch (entry.type) {
    case 'doseLog': {
      const { doseMg, site } = entry.record;
      return {
        icon: entry.medicine?.route === 'tablet' ? Pill : Syringe,
        tone: 'primary',
        title: `${entry.medicine?.name ?? 'Dose'} ${formatDose(doseMg)}`,
        detail: site && SITE_LABELS[site],
      };
    }
    case 'mealLog':
      return {
        icon: Utensils,
        tone: 'protein',
        title: entry.record.title,
        detail: `${formatNumber(entry.record.proteinG)} g protein`,
      };
    case 'waterLog':
      return {
        icon: Droplet,
        tone: 'water',
        title: 'Water',
        detail: formatVolume(entry.record.ml, units.volumeUnit),
      };
    case 'symptomLog':
      return {
        icon: HeartPulse,
        tone: 'gentle',
        title: SYMPTOM_LABELS[entry.record.symptom],
        detail: formatSeverity(entry.record.severity),
      };
    case 'measurement':
      return {
        icon: Scale,
        tone: 'fibre',
        title: MEASUREMENT_LABELS[entry.record.type],
        detail: formatMeasurement(entry.record.type, entry.record.value, units),
      };
  }
}

function DayLogRow({
  entry,
  onEditWater,
}: {
  entry: DayLogEntry;
  onEditWater: (log: WaterLog) => void;
}): ReactNode {
  const store = useStore();
  const { icon, tone, title, detail } = describeEntry(entry, useProfile());
  const time = formatClockTime(entry.atMs);

  function editEntry(): void {
    if (entry.type === 'waterLog') onEditWater(entry.record);
    else router.push({ pathname: EDIT_PATHS[entry.type], params: { id: entry.record.id } });
  }

  const deleteButton = (
    <IconButton
      icon={Trash}
      variant="muted"
      accessibilityLabel={`Delete ${title}, ${time}`}
      onPress={() =>
        writeWithUndo(store, [createDeletion(entry.type, entry.record.id)], `${title} deleted`)
      }
    />
  );
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={detail ? `${time} · ${detail}` : time}
      onPress={editEntry}
      trailing={deleteButton}
    />
  );
}

function DayLogList({ entries }: { entries: DayLogEntry[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedWater, setEditedWater] = useState<WaterLog>();
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <>
      <ListCard>
        {shownEntries.map((entry) => (
          <DayLogRow key={entry.record.id} entry={entry} onEditWater={setEditedWater} />
        ))}
        {shownEntries.length < entries.length && (
          <Button
            label={`Show all ${entries.length}`}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      <WaterSheet
        isOpen={editedWater !== undefined}
        log={editedWater}
        onClose={() => setEditedWater(undefined)}
      />
    </>
  );
}

export function DayLog(): ReactNode {
  const entries = useDayLog(useToday());
  return (
    <>
      <SectionHeader
        title="Logged today"
        trailing={
          <Button
            label="Food diary"
            variant="plain"
            isCompact
            onPress={() => router.push('/meal/diary')}
          />
        }
      />
      {entries === undefined && <Skeleton height={120} />}
      {entries?.length === 0 && (
        <Card>
          <EmptyState
            icon={NotebookPen}
            title="Nothing logged yet"
            message="Start with what you’ve eaten today. A few words are enough."
          >
            <Button label="Log a meal" variant="soft" onPress={() => router.push('/meal/log')} />
          </EmptyState>
        </Card>
      )}
      {entries && entries.length > 0 && <DayLogList entries={entries} />}
    </>
  );
}
