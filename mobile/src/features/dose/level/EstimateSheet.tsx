import {
  createSave,
  DEFAULT_HALF_LIFE_HOURS,
  parseNumber,
  RANGES,
  type Medication,
} from '@evenweek/domain';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import {
  Button,
  ChoiceChips,
  Column,
  Divider,
  NumberField,
  Row,
  Sheet,
  Text,
  type SheetProps,
} from '@/design';
import { writeWithUndo } from '@/features/undo/undo';
import { useToday } from '@/services/clock';

import { listMedicationOptions } from '../doseText';
import { ESTIMATE_SECTIONS, formatHours } from './levelText';

function HalfLifeEditor({
  medication,
  onSaved,
}: {
  medication: Medication;
  onSaved: () => void;
}): ReactNode {
  const store = useStore();
  const [text, setText] = useState(String(medication.halfLifeHours));
  const [error, setError] = useState<string>();
  const defaultHours = DEFAULT_HALF_LIFE_HOURS[medication.ingredient];

  async function saveHalfLife(halfLifeHours: number): Promise<void> {
    await writeWithUndo(
      store,
      [createSave('medication', { ...medication, halfLifeHours })],
      `Half-life set to ${halfLifeHours} hours`,
    );
    onSaved();
  }

  async function saveTypedHalfLife(): Promise<void> {
    const result = parseNumber(text, RANGES.halfLifeHours);
    if (result.isValid) await saveHalfLife(result.value);
    else setError(result.message);
  }

  return (
    <Column gap="md">
      <NumberField
        label={`Half-life of ${medication.name}`}
        suffix="hours"
        value={text}
        error={error}
        hint={`The default is about ${formatHours(defaultHours)}. Changing it only redraws your estimate.`}
        onChangeText={setText}
      />
      <Row isWrapping>
        <Button isCompact label="Save half-life" onPress={saveTypedHalfLife} />
        {medication.halfLifeHours !== defaultHours && (
          <Button
            isCompact
            variant="soft"
            label={`Reset to ${defaultHours} hours`}
            onPress={() => saveHalfLife(defaultHours)}
          />
        )}
      </Row>
    </Column>
  );
}

interface HalfLifeSectionProps {
  medications: readonly Medication[];
  initialMedication: Medication;
  onSaved: () => void;
}

function HalfLifeSection({
  medications,
  initialMedication,
  onSaved,
}: HalfLifeSectionProps): ReactNode {
  const today = useToday();
  const [selectedId, setSelectedId] = useState(initialMedication.id);
  const medication = medications.find(({ id }) => id === selectedId) ?? initialMedication;
  return (
    <>
      {medications.length > 1 && (
        <ChoiceChips
          label="Medicine"
          options={listMedicationOptions(medications, today)}
          value={medication.id}
          onChange={setSelectedId}
        />
      )}
      <HalfLifeEditor key={medication.id} medication={medication} onSaved={onSaved} />
    </>
  );
}

export function EstimateSheet({
  medications,
  initialMedication,
  isOpen,
  onClose,
}: Omit<HalfLifeSectionProps, 'onSaved'> & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="How this is estimated">
      {ESTIMATE_SECTIONS.map(({ title, text }) => (
        <Column key={title} gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {text}
          </Text>
        </Column>
      ))}
      <Divider />
      <HalfLifeSection
        medications={medications}
        initialMedication={initialMedication}
        onSaved={onClose}
      />
    </Sheet>
  );
}
