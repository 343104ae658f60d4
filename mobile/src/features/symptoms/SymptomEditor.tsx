import {
  createDeletion,
  createSave,
  getInstantMs,
  getLocalTime,
  isRedFlagSymptom,
  isUrgentSymptomLog,
  MAX_NOTE_LENGTH,
  noteSchema,
  SYMPTOM_LABELS,
  type SymptomLog,
} from '@evenweek/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import {
  Button,
  Card,
  DateField,
  EmptyState,
  Field,
  IconButton,
  navigateBack,
  playHaptic,
  Screen,
  Skeleton,
  TextField,
  TimeField,
  useDiscardGuard,
} from '@/design';
import { writeWithUndo } from '@/features/undo/undo';
import { getCurrentMoment, useTimeZone, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { useSymptomLog } from './queries';
import { SeverityControl } from './SeverityControl';
import { UrgentCareNotice } from './UrgentCareNotice';

function SymptomForm({ log }: { log: SymptomLog }): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const today = useToday();
  const timeZone = useTimeZone();
  const loggedTime = getLocalTime(log.atMs, timeZone);
  const [severity, setSeverity] = useState(log.severity);
  const [date, setDate] = useState(log.localDate);
  const [time, setTime] = useState(loggedTime);
  const [note, setNote] = useState(log.note ?? '');
  const [errors, setErrors] = useState<{ time?: string; note?: string }>({});
  const isMoved = date !== log.localDate || time !== loggedTime;
  const { discardSheet, closeScreen } = useDiscardGuard(
    isMoved || severity !== log.severity || note !== (log.note ?? ''),
  );
  const { symptom } = log;
  const label = SYMPTOM_LABELS[symptom];

  async function saveLog(): Promise<void> {
    const atMs = isMoved ? getInstantMs(date, time, timeZone) : log.atMs;
    const noteResult = noteSchema.safeParse(note.trim() || null);
    const isInFuture = isMoved && atMs > getCurrentMoment(locale).nowMs;
    setErrors({
      time: isInFuture ? 'That hasn’t happened yet. Choose an earlier date or time.' : undefined,
      note: noteResult.success
        ? undefined
        : `Use plain text of up to ${MAX_NOTE_LENGTH} characters.`,
    });
    if (isInFuture || !noteResult.success) {
      playHaptic('refused');
      return;
    }
    await writeWithUndo(
      store,
      [
        createSave('symptomLog', {
          ...log,
          severity,
          atMs,
          localDate: date,
          note: noteResult.data,
        }),
      ],
      `${label} updated`,
    );
    closeScreen();
  }

  async function deleteLog(): Promise<void> {
    closeScreen();
    await writeWithUndo(store, [createDeletion('symptomLog', log.id)], `${label} deleted`);
  }

  return (
    <Screen
      title={label}
      headerRight={
        <IconButton
          icon={Trash}
          variant="dangerSoft"
          accessibilityLabel="Delete this log"
          onPress={deleteLog}
        />
      }
      footer={<Button label="Save" onPress={saveLog} />}
    >
      <Card>
        <Field label="How bad?">
          <SeverityControl symptom={symptom} severity={severity} onChange={setSeverity} />
        </Field>
        {isRedFlagSymptom(symptom) && isUrgentSymptomLog({ symptom, severity }) && (
          <UrgentCareNotice symptom={symptom} />
        )}
        <TextField
          label="Note (optional)"
          hint="Notes appear in your monthly report."
          placeholder="What you ate, or what helped"
          multiline
          value={note}
          onChangeText={setNote}
          error={errors.note}
        />
      </Card>
      <Card>
        <DateField label="Date" value={date} maximumDate={today} onChange={setDate} />
        <TimeField label="Time" value={time} onChange={setTime} error={errors.time} />
      </Card>
      {discardSheet}
    </Screen>
  );
}

export function SymptomEditor({ id }: { id: string }): ReactNode {
  const log = useSymptomLog(id);
  if (log) return <SymptomForm key={log.id} log={log} />;
  return (
    <Screen title="Symptom">
      {log === undefined ? (
        <Skeleton height={280} />
      ) : (
        <EmptyState
          icon={SearchX}
          title="This log is no longer here"
          message="It may have been deleted on another device."
        >
          <Button label="Go back" variant="soft" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
