import { MEASUREMENT_LABELS, type MeasurementType } from '@evenweek/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, DiscardSheet, SegmentedControl, Sheet, Skeleton } from '@/design';

import { ButtonPair } from './ButtonPair';
import { MeasurementFields } from './measurement/MeasurementFields';
import { MEASUREMENT_OPTIONS } from './measurement/measurementKinds';
import { useLatestMeasurements } from './measurement/queries';
import {
  useMeasurementForm,
  type MeasurementDraft,
  type MeasurementFormOptions,
} from './measurement/useMeasurementForm';

interface MeasurementSheetProps {
  isOpen: boolean;
  onClose: () => void;
  initialType?: MeasurementType;
}

interface SheetFormProps extends Omit<MeasurementFormOptions, 'source' | 'isEditing'> {
  onSaved: () => void;
  onOpenHistory: () => void;
}

type ExitAction = 'close' | 'openHistory';

function SheetForm({
  onSaved,
  onOpenHistory,
  ...options
}: SheetFormProps & Pick<MeasurementFormOptions, 'source'>): ReactNode {
  const form = useMeasurementForm({ ...options, isEditing: false });

  async function saveEntry(): Promise<void> {
    if (await form.saveMeasurement()) onSaved();
  }

  return (
    <>
      <MeasurementFields form={form} />
      <ButtonPair
        primary={
          <Button
            label={`Save ${MEASUREMENT_LABELS[form.type].toLowerCase()}`}
            onPress={saveEntry}
          />
        }
        secondary={<Button label="History" variant="outline" onPress={onOpenHistory} />}
      />
    </>
  );
}

function PrefilledSheetForm(props: SheetFormProps): ReactNode {
  const latest = useLatestMeasurements();
  if (!latest) return <Skeleton height={320} />;
  return <SheetForm key={props.type} source={latest[props.type]} {...props} />;
}

/** Logs a measurement on a ruler that starts at the latest value. Each type keeps its unsaved input. */
export function MeasurementSheet({
  isOpen,
  onClose,
  initialType = 'weight_kg',
}: MeasurementSheetProps): ReactNode {
  const [chosenType, setChosenType] = useState<MeasurementType | null>(null);
  const [drafts, setDrafts] = useState<Partial<Record<MeasurementType, MeasurementDraft>>>({});
  const [blockedAction, setBlockedAction] = useState<ExitAction | null>(null);
  const type = chosenType ?? initialType;
  const unsavedTypes = MEASUREMENT_OPTIONS.map(({ value }) => value).filter((key) => drafts[key]);

  function exitSheet(action: ExitAction | null): void {
    setChosenType(null);
    setDrafts({});
    setBlockedAction(null);
    onClose();
    if (action === 'openHistory')
      router.push({ pathname: '/measurement/history', params: { type } });
  }

  function requestExit(action: ExitAction): void {
    if (unsavedTypes.length > 0) setBlockedAction(action);
    else exitSheet(action);
  }

  function showNextDraftOrExit(): void {
    const nextType = unsavedTypes.find((unsavedType) => unsavedType !== type);
    if (!nextType) return exitSheet('close');
    setDrafts({ ...drafts, [type]: undefined });
    setChosenType(nextType);
  }

  return (
    <>
      {/* A swipe has closed the sheet before `onClose` runs, so the question replaces the sheet. */}
      <Sheet
        isOpen={isOpen && blockedAction === null}
        onClose={() => requestExit('close')}
        title="Add a measurement"
      >
        <SegmentedControl
          accessibilityLabel="Measurement"
          options={MEASUREMENT_OPTIONS}
          value={type}
          onChange={setChosenType}
        />
        <PrefilledSheetForm
          type={type}
          initialDraft={drafts[type]}
          onDraftChange={(draft) => setDrafts((current) => ({ ...current, [type]: draft }))}
          onSaved={showNextDraftOrExit}
          onOpenHistory={() => requestExit('openHistory')}
        />
      </Sheet>
      <DiscardSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title="Discard this entry?"
        onConfirm={() => exitSheet(blockedAction)}
      />
    </>
  );
}
