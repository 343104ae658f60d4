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
import { Button, Chip, NumberField, Row, Sheet } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { VOLUME_UNIT_LABELS } from '@/features/profile/unitOptions';
import { writeWithUndo } from '@/features/undo/undo';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/services';

import { recordWater } from './recordWater';

const PRESET_VOLUMES_ML: Record<VolumeUnit, number[]> = {
  ml: [150, 250, 330, 500, 750],
  floz: [4, 8, 12, 16, 24].map((fluidOunces) => fluidOunces * ML_PER_FL_OZ),
};

interface WaterFormProps {
  /** The log to edit. Without it, the form adds one. */
  log?: WaterLog;
  onClose: () => void;
}

function WaterForm({ log, onClose }: WaterFormProps): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const { volumeUnit } = useProfile();
  const [text, setText] = useState(log ? convertVolumeToText(log.ml, volumeUnit) : '');
  const [error, setError] = useState<string>();

  async function saveVolume(ml: number): Promise<void> {
    if (log)
      await writeWithUndo(
        store,
        [createSave('waterLog', { ...log, ml })],
        `Changed to ${formatVolume(ml, volumeUnit)}`,
      );
    else await recordWater(store, ml, volumeUnit, getCurrentMoment(locale));
    onClose();
  }

  async function saveTypedVolume(): Promise<void> {
    const volume = parseVolume(text, volumeUnit, RANGES.waterLogMl);
    if (volume.isValid) await saveVolume(volume.value);
    else setError(volume.message);
  }

  function changeText(value: string): void {
    setText(value);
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

export function WaterSheet({
  isOpen,
  log,
  onClose,
}: WaterFormProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={log ? 'Edit water' : 'Log water'}>
      <WaterForm log={log} onClose={onClose} />
    </Sheet>
  );
}
