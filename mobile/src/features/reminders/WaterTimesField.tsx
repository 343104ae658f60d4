import { MAX_WATER_TIME_COUNT, type LocalTime } from '@evenweek/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { Button, Chip, Field, formatLocalTime, Row, Sheet, TimeField } from '@/design';

interface WaterTimesFieldProps {
  times: readonly LocalTime[];
  onChange: (times: LocalTime[]) => Promise<void>;
}

function NewTimeForm({ onAdd }: { onAdd: (time: LocalTime) => Promise<void> }): ReactNode {
  const [time, setTime] = useState('18:00');
  return (
    <>
      <TimeField label="Time" value={time} onChange={setTime} />
      <Button label="Add reminder" onPress={() => onAdd(time)} />
    </>
  );
}

export function WaterTimesField({ times, onChange }: WaterTimesFieldProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);

  async function addTime(time: LocalTime): Promise<void> {
    await onChange([...new Set([...times, time])].sort());
    setIsAdding(false);
  }

  return (
    <Field
      label="Every day at"
      hint={times.length === 0 ? 'Add a time to get a reminder.' : undefined}
    >
      <Row isWrapping>
        {times.map((time) => (
          <Chip
            key={time}
            label={formatLocalTime(time)}
            accessibilityLabel={`Remove ${formatLocalTime(time)}`}
            icon={X}
            isSelected
            onPress={() => onChange(times.filter((otherTime) => otherTime !== time))}
          />
        ))}
        {times.length < MAX_WATER_TIME_COUNT && (
          <Chip label="Add a time" icon={Plus} onPress={() => setIsAdding(true)} />
        )}
      </Row>
      <Sheet isOpen={isAdding} onClose={() => setIsAdding(false)} title="Add a water reminder">
        <NewTimeForm onAdd={addTime} />
      </Sheet>
    </Field>
  );
}
