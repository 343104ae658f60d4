import {
  EARLIEST_DOSE_DATE,
  formatDose,
  getInstantMs,
  getLocalDate,
  getLocalTime,
  MAX_NOTE_LENGTH,
  parseNumber,
  RANGES,
  validateDoseTime,
  type DoseLog,
  type InjectionSite,
  type LocalDate,
  type LocalTime,
} from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import {
  Button,
  Card,
  Chip,
  ChoiceChips,
  Column,
  ConfirmSheet,
  DateField,
  FieldError,
  IconButton,
  Notice,
  playHaptic,
  Screen,
  Text,
  TextField,
  TimeField,
  useDiscardGuard,
} from '@/design';
import { DoseAmountField } from '@/features/medication/DoseAmountField';
import { getHighDoseQuestion } from '@/features/medication/medicineForm';
import { getCurrentMoment, useNowMs, useTimeZone, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { deleteDose } from '../doseActions';
import { formatOnDate, listMedicationOptions } from '../doseText';
import type { DoseState } from '../queries';
import type { DoseRequest } from '../recordDose';
import { useDoseSubmission } from './useDoseSubmission';
import { SitePicker } from '../sites/SitePicker';

/** The fields that the member has changed. The others follow the log being edited, or the clock. */
interface DoseEdits {
  medicationId?: string;
  amountText?: string;
  date?: LocalDate;
  time?: LocalTime;
  site?: InjectionSite;
  note?: string;
}

export function DoseForm({
  history,
  summary,
  editedDose,
}: DoseState & { editedDose: DoseLog | null }): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const clockMs = useNowMs();
  const timeZone = useTimeZone();
  const today = useToday();
  const [newId] = useState(randomUUID);
  const [edits, setEdits] = useState<DoseEdits>({});
  const [errors, setErrors] = useState<{ amount?: string; time?: string }>({});
  const [highAmount, setHighAmount] = useState<{ request: DoseRequest; message: string } | null>(
    null,
  );
  const { discardSheet, closeScreen } = useDiscardGuard(Object.keys(edits).length > 0);
  const { submitDose, questionSheet } = useDoseSubmission(closeScreen);

  const medicationId = edits.medicationId ?? editedDose?.medicationId;
  const medication =
    history.medications.find(({ id }) => id === medicationId) ?? summary.medication;
  const isNewCurrentDose = !editedDose && medication.id === summary.medication.id;
  const differingStep = isNewCurrentDose ? summary.differingStep : null;
  const defaultMg = isNewCurrentDose && !differingStep ? summary.currentDoseMg : editedDose?.doseMg;
  const amountText = edits.amountText ?? String(defaultMg ?? '');
  const date = edits.date ?? getLocalDate(editedDose?.takenAtMs ?? clockMs, timeZone);
  const time = edits.time ?? getLocalTime(editedDose?.takenAtMs ?? clockMs, timeZone);
  const site = edits.site ?? (editedDose ? editedDose.site : summary.nextSite);
  const note = edits.note ?? editedDose?.note ?? '';
  const previousDoses = history.doses.filter(
    ({ takenAtMs }) => takenAtMs < (editedDose?.takenAtMs ?? Infinity),
  );

  function applyEdit(edit: DoseEdits): void {
    setEdits({ ...edits, ...edit });
    setErrors({});
  }

  async function saveDose(): Promise<void> {
    const { nowMs } = getCurrentMoment(locale);
    const takenAtMs =
      edits.date || edits.time
        ? getInstantMs(date, time, timeZone)
        : (editedDose?.takenAtMs ?? nowMs);
    const amount = parseNumber(amountText, RANGES.doseMg);
    const timeError = validateDoseTime(takenAtMs, nowMs);
    if (!amount.isValid || timeError) {
      playHaptic('refused');
      setErrors({
        amount: amount.isValid ? undefined : amount.message,
        time: timeError ?? undefined,
      });
      return;
    }
    const request = {
      id: editedDose?.id ?? newId,
      isEdit: editedDose !== null,
      source: editedDose?.source ?? 'app',
      medicationId: medication.id,
      takenAtMs,
      doseMg: amount.value,
      site,
      note: note.trim() || null,
    };
    const isAmountUnchanged = amount.value === defaultMg && !edits.medicationId;
    const message = isAmountUnchanged ? null : getHighDoseQuestion(medication, amount.value);
    if (message) setHighAmount({ request, message });
    else await submitDose(request);
  }

  async function confirmHighAmount(): Promise<void> {
    setHighAmount(null);
    if (highAmount) await submitDose(highAmount.request);
  }

  async function deleteEditedDose(dose: DoseLog): Promise<void> {
    await deleteDose(store, dose);
    closeScreen();
  }

  return (
    <Screen
      title={editedDose ? 'Edit dose' : 'Log dose'}
      headerRight={
        editedDose && (
          <IconButton
            icon={Trash}
            variant="dangerSoft"
            accessibilityLabel="Delete dose"
            onPress={() => deleteEditedDose(editedDose)}
          />
        )
      }
      footer={
        <Column gap="sm">
          {/* The refused field may be scrolled out of view. */}
          {(errors.amount ?? errors.time) && (
            <FieldError
              message={`Not saved. Check the ${errors.amount ? 'amount' : 'date and time'}.`}
            />
          )}
          <Button label="Save dose" onPress={saveDose} />
        </Column>
      }
    >
      {differingStep && (
        <Notice
          title="Which amount did you take?"
          message={`You were on ${formatDose(summary.currentDoseMg)}. The step you entered for ${formatDose(differingStep.doseMg)} began ${formatOnDate(differingStep.startDate, today)}.`}
        >
          {[summary.currentDoseMg, differingStep.doseMg].map((doseMg) => (
            <Chip
              key={doseMg}
              role="radio"
              label={formatDose(doseMg)}
              icon={amountText === String(doseMg) ? Check : undefined}
              isSelected={amountText === String(doseMg)}
              onPress={() => applyEdit({ amountText: String(doseMg) })}
            />
          ))}
        </Notice>
      )}
      {isNewCurrentDose && !summary.nextDose && (
        <Notice
          message={`${medication.name} is ${medication.endDate ? 'stopped' : 'paused'}. Logging a dose doesn’t restart your schedule.`}
        />
      )}
      <Card>
        {history.medications.length > 1 ? (
          <ChoiceChips
            label="Medicine"
            options={listMedicationOptions(history.medications, today)}
            value={medication.id}
            onChange={(id) => applyEdit({ medicationId: id })}
          />
        ) : (
          <Text role="heading" variant="cardTitle">
            {medication.name}
          </Text>
        )}
        <DoseAmountField
          label="Amount"
          productId={differingStep ? null : medication.productId}
          text={amountText}
          error={errors.amount}
          onChangeText={(text) => applyEdit({ amountText: text })}
        />
        <DateField
          label="Date"
          value={date}
          minimumDate={EARLIEST_DOSE_DATE}
          maximumDate={today}
          error={date === today ? undefined : errors.time}
          onChange={(value) => applyEdit({ date: value })}
        />
        <TimeField
          label="Time"
          value={time}
          error={date === today ? errors.time : undefined}
          onChange={(value) => applyEdit({ time: value })}
        />
      </Card>
      {medication.route === 'injection' && (
        <SitePicker
          site={site}
          previousDoses={previousDoses}
          onChange={(value) => applyEdit({ site: value })}
        />
      )}
      <Card>
        <TextField
          label="Note"
          placeholder="Optional"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={(text) => applyEdit({ note: text })}
        />
      </Card>
      <ConfirmSheet
        isOpen={highAmount !== null}
        onClose={() => setHighAmount(null)}
        title="Is that right?"
        message={highAmount?.message ?? ''}
        confirmLabel="Yes, that’s what I took"
        cancelLabel="Change it"
        onConfirm={confirmHighAmount}
      />
      {questionSheet}
      {discardSheet}
    </Screen>
  );
}
