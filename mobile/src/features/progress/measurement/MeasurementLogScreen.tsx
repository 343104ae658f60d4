import { createDeletion, MEASUREMENT_LABELS, type MeasurementType } from '@evenweek/domain';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  navigateBack,
  Screen,
  Skeleton,
  useDiscardGuard,
} from '@/design';
import { writeWithUndo } from '@/features/undo/undo';

import { MeasurementFields } from './MeasurementFields';
import { parseMeasurementType } from './measurementKinds';
import { useLatestMeasurements, useMeasurement } from './queries';
import { useMeasurementForm, type MeasurementFormOptions } from './useMeasurementForm';

function FormScreen(options: MeasurementFormOptions): ReactNode {
  const { type, source, isEditing } = options;
  const store = useStore();
  const form = useMeasurementForm(options);
  const { discardSheet, closeScreen } = useDiscardGuard(form.isChanged);
  const label = MEASUREMENT_LABELS[type];

  async function saveEntry(): Promise<void> {
    if (await form.saveMeasurement()) closeScreen();
  }

  async function deleteEntry(id: string): Promise<void> {
    closeScreen();
    await writeWithUndo(store, [createDeletion('measurement', id)], `${label} deleted`);
  }

  return (
    <Screen
      title={`${isEditing ? 'Edit' : 'Add'} ${label.toLowerCase()}`}
      headerRight={
        isEditing &&
        source && (
          <IconButton
            icon={Trash}
            variant="dangerSoft"
            accessibilityLabel="Delete this entry"
            onPress={() => deleteEntry(source.id)}
          />
        )
      }
      footer={<Button label="Save" onPress={saveEntry} />}
    >
      <Card>
        <MeasurementFields form={form} />
      </Card>
      {discardSheet}
    </Screen>
  );
}

function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <Skeleton height={300} />
    </Screen>
  );
}

function NewEntryScreen({ type }: { type: MeasurementType }): ReactNode {
  const latest = useLatestMeasurements();
  return latest ? (
    <FormScreen key={type} type={type} source={latest[type]} isEditing={false} />
  ) : (
    <LoadingScreen />
  );
}

function EditEntryScreen({ id }: { id: string }): ReactNode {
  const entry = useMeasurement(id);
  if (entry === undefined) return <LoadingScreen />;
  if (entry) return <FormScreen key={entry.id} type={entry.type} source={entry} isEditing />;
  return (
    <Screen title="Measurement">
      <EmptyState
        icon={SearchX}
        title="This entry is no longer here"
        message="It may have been deleted on another device."
      >
        <Button label="Go back" variant="soft" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}

export function MeasurementLogScreen(): ReactNode {
  const { id, type } = useLocalSearchParams<{ id?: string; type?: string }>();
  return id ? <EditEntryScreen id={id} /> : <NewEntryScreen type={parseMeasurementType(type)} />;
}
