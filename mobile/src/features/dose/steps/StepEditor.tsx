import {
  createDeletion,
  createSave,
  EARLIEST_DOSE_DATE,
  formatDose,
  parseNumber,
  RANGES,
  type LocalDate,
  type Medication,
  type TitrationStep,
} from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, DateField, Notice } from '@/design';
import { getErrorMessage, type FormResult } from '@/features/forms/formResult';
import { useParsedForm } from '@/features/forms/useParsedForm';
import { DoseAmountField } from '@/features/medication/DoseAmountField';
import { getHighDoseQuestion } from '@/features/medication/medicineForm';
import { writeWithUndo } from '@/features/undo/undo';
import { useToday } from '@/services/clock';

interface StepValues {
  amount: string;
  startDate: LocalDate;
}
type StepSettings = Pick<TitrationStep, 'doseMg' | 'startDate'>;

function parseStep(
  { amount, startDate }: StepValues,
  otherSteps: readonly TitrationStep[],
): FormResult<StepValues, StepSettings> {
  const dose = parseNumber(amount, RANGES.doseMg);
  const isDateTaken = otherSteps.some((step) => step.startDate === startDate);
  if (dose.isValid && !isDateTaken)
    return { isValid: true, value: { doseMg: dose.value, startDate } };
  return {
    isValid: false,
    errors: {
      amount: getErrorMessage(dose),
      startDate: isDateTaken ? 'Another step starts that day. Choose a different date.' : undefined,
    },
  };
}

interface StepEditorProps {
  medication: Medication;
  steps: readonly TitrationStep[];
  /** Null adds a step. */
  step: TitrationStep | null;
  onDone: () => void;
}

export function StepEditor({ medication, steps, step, onDone }: StepEditorProps): ReactNode {
  const store = useStore();
  const today = useToday();
  const [id] = useState(() => step?.id ?? randomUUID());
  const [question, setQuestion] = useState<string | null>(null);
  const otherSteps = steps.filter((other) => other.id !== id);
  const defaultDate = steps.length === 0 ? medication.startDate : today;
  const { values, errors, setValues, submit } = useParsedForm<StepValues, StepSettings>(
    { amount: String(step?.doseMg ?? ''), startDate: step?.startDate ?? defaultDate },
    (input) => parseStep(input, otherSteps),
  );

  function changeAmount(amount: string): void {
    setQuestion(null);
    setValues({ amount });
  }

  async function saveStep(settings: StepSettings): Promise<void> {
    const highDoseQuestion = getHighDoseQuestion(medication, settings.doseMg);
    if (highDoseQuestion && !question) return setQuestion(highDoseQuestion);
    await writeWithUndo(
      store,
      [createSave('titrationStep', { id, medicationId: medication.id, ...settings })],
      `${formatDose(settings.doseMg)} step saved`,
    );
    onDone();
  }

  async function deleteStep(): Promise<void> {
    await writeWithUndo(store, [createDeletion('titrationStep', id)], 'Step deleted');
    onDone();
  }

  return (
    <>
      <DoseAmountField
        label="Amount"
        productId={medication.productId}
        text={values.amount}
        error={errors.amount}
        onChangeText={changeAmount}
      />
      <DateField
        label="Starts on"
        value={values.startDate}
        minimumDate={EARLIEST_DOSE_DATE}
        error={errors.startDate}
        onChange={(startDate) => setValues({ startDate })}
      />
      {question && <Notice tone="full" title="Is that right?" message={question} />}
      <Button label={question ? 'Yes, save step' : 'Save step'} onPress={() => submit(saveStep)} />
      {step && <Button label="Delete step" variant="dangerSoft" onPress={deleteStep} />}
    </>
  );
}
