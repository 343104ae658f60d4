import { MEASUREMENT_LABELS, type Measurement, type MeasurementType } from '@evenweek/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, Column, Row, SegmentedControl, Sheet, Skeleton } from '@/design';

import { MeasurementFields } from './measurement/MeasurementFields';
import { MEASUREMENT_OPTIONS } from './measurement/measurementKinds';
import { useLatestMeasurements } from './measurement/queries';
import { useMeasurementForm } from './measurement/useMeasurementForm';

interface MeasurementSheetProps {
  isOpen: boolean;
  onClose: () => void;
  initialType?: MeasurementType;
}

function SheetForm({
  type,
  latest,
  onClose,
}: {
  type: MeasurementType;
  latest: Measurement | undefined;
  onClose: () => void;
}): ReactNode {
  const form = useMeasurementForm({ type, source: latest, isEditing: false });

  async function saveEntry(): Promise<void> {
    if (await form.save()) onClose();
  }

  function openHistory(): void {
    onClose();
    router.push({ pathname: '/measurement/history', params: { type } });
  }

  return (
    <>
      <MeasurementFields form={form} />
      <Row>
        <Button label="History" variant="outline" onPress={openHistory} />
        <Column isFlexible>
          <Button label={`Save ${MEASUREMENT_LABELS[type].toLowerCase()}`} onPress={saveEntry} />
        </Column>
      </Row>
    </>
  );
}

function SheetContent({
  initialType,
  onClose,
}: {
  initialType: MeasurementType;
  onClose: () => void;
}): ReactNode {
  const [type, setType] = useState(initialType);
  const latest = useLatestMeasurements();
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Measurement"
        options={MEASUREMENT_OPTIONS}
        value={type}
        onChange={setType}
      />
      {latest ? (
        <SheetForm key={type} type={type} latest={latest[type]} onClose={onClose} />
      ) : (
        <Skeleton height={320} />
      )}
    </>
  );
}

/** Logs a measurement on a ruler that starts at the latest value. */
export function MeasurementSheet({
  isOpen,
  onClose,
  initialType = 'weight_kg',
}: MeasurementSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add a measurement">
      <SheetContent initialType={initialType} onClose={onClose} />
    </Sheet>
  );
}
