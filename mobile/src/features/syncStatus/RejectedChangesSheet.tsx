import { formatLocalDate, type RecordType } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { useLocalQuery } from '@/db/useLocalQuery';
import { Button, Column, ListRow, Sheet, Text } from '@/design';
import { readRejectedChanges, requeueRejectedChanges } from '@/sync/rejections';
import { useSync } from '@/sync/syncEngine';

const MAX_LISTED_COUNT = 20;

const RECORD_LABELS: Record<RecordType, string> = {
  profile: 'Your profile',
  targetOverrides: 'Your targets',
  preferences: 'Food preferences',
  reminderSettings: 'Reminders',
  medication: 'Medicine',
  titrationStep: 'Dose step',
  doseLog: 'Dose',
  mealLog: 'Meal',
  favouriteMeal: 'Favourite meal',
  waterLog: 'Water',
  symptomLog: 'Symptom',
  measurement: 'Measurement',
  report: 'Report',
  planDay: 'Meal plan',
  groceryItem: 'Grocery item',
  cycleLog: 'Period',
  chatMessage: 'Message',
  memoryItem: 'Memory',
};

function RejectedChangeList({ onClose }: { onClose: () => void }): ReactNode {
  const store = useStore();
  const sync = useSync();
  const changes =
    useLocalQuery({ key: ['rejectedChanges'], topics: ['outbox'], read: readRejectedChanges }) ??
    [];

  async function retryChanges(): Promise<void> {
    onClose();
    await requeueRejectedChanges(store);
    sync.requestSync();
  }

  return (
    <>
      <Text color="textMuted">
        Our server didn’t accept these. Try again, or open each one and save it again. Updating the
        app can help too.
      </Text>
      <Column>
        {changes.slice(0, MAX_LISTED_COUNT).map(({ key, type, record }) => (
          <ListRow
            key={key}
            title={RECORD_LABELS[type]}
            value={record && 'localDate' in record ? formatLocalDate(record.localDate) : undefined}
          />
        ))}
        {changes.length > MAX_LISTED_COUNT && (
          <ListRow title={`And ${changes.length - MAX_LISTED_COUNT} more`} />
        )}
      </Column>
      <Button label="Try again" onPress={retryChanges} />
    </>
  );
}

export function RejectedChangesSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Not synced">
      <RejectedChangeList onClose={onClose} />
    </Sheet>
  );
}
