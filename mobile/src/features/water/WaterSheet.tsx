import {
  convertVolumeToText,
  createSave,
  formatVolume,
  ML_PER_FL_OZ,
  parseVolume,
  RANGES,
  type VolumeUnit,
  type WaterLog,
} from '@evenweek/domain';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, Chip, DiscardSheet, NumberField, Row, Sheet } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { VOLUME_UNIT_LABELS } from '@/features/profile/unitOptions';
import { writeWithUndo } from '@/features/undo/undo';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/services';

import { recordWater } from './recordWater';

const PRESET_VOLUMES_ML: Record<VolumeUnit, number[]> = {
  ml: [150, 250, 330, 500],
  floz: [4, 8, 12, 16].map((fluidOunces) => fluidOunces * ML_PER_FL_OZ),
};

interface WaterSheetProps {
  isOpen: boolean;
  /** The log to edit. Without it, the form adds one. */
  log?: WaterLog;
  onClose: () => void;
}

interface WaterFormProps extends Pick<WaterSheetProps, 'log'> {
  /** The unsaved text to start with, or null if nothing was typed. */
  initialDraft: string | null;
  onDraftChange: (text: string) => void;
  onSaved: () => void;
}

function WaterForm({ log, initialDraft, onDraftChange, onSaved }: WaterFormProps): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const { volumeUnit } = useProfile();
  const [text, setText] = useState(
    initialDraft ?? (log ? convertVolumeToText(log.ml, volumeUnit) : ''),
  );
  const [error, setError] = useState<string>();

  async function saveVolume(ml: number): Promise<void> {
    if (log)
      await writeWithUndo(
        store,
        [createSave('waterLog', { ...log, ml })],
        `Changed to ${formatVolume(ml, volumeUnit)}`,
      );
    else await recordWater(store, ml, volumeUnit, getCurrentMoment(locale));
    onSaved();
  }

  async function saveTypedVolume(): Promise<void> {
    const volume = parseVolume(text, volumeUnit, RANGES.waterLogMl);
    if (volume.isValid) await saveVolume(volume.value);
    else setError(volume.message);
  }

  function changeText(value: string): void {
    setText(value);
    onDraftChange(value);
    setError(undefined);
  }

  return (
    <>
      <Row isWrapping>
        {PRESET_VOLUMES_ML[volumeUnit].map((ml) => (
          <Chip key={ml} label={formatVolume(ml, volumeUnit)} onPress={() => saveVolume(ml)} />
        ))}
      </Row>
      <NumberField
        label="Amount"
        suffix={VOLUME_UNIT_LABELS[volumeUnit]}
        value={text}
        error={error}
        onChangeText={changeText}
      />
      <Button label="Save" onPress={saveTypedVolume} />
    </>
  );
}

export function WaterSheet({ isOpen, log, onClose }: WaterSheetProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeSheet(): void {
    setDraft(null);
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirmingDiscard}
        onClose={() => (draft ? setIsConfirmingDiscard(true) : closeSheet())}
        title={log ? 'Edit water' : 'Log water'}
      >
        <WaterForm log={log} initialDraft={draft} onDraftChange={setDraft} onSaved={closeSheet} />
      </Sheet>
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard this amount?"
        onConfirm={closeSheet}
      />
    </>
  );
}
