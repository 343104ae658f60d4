import { EARLIEST_DOSE_DATE, findMedicineProduct } from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import {
  Button,
  Card,
  ConfirmSheet,
  DateField,
  Notice,
  Screen,
  Skeleton,
  Text,
  useBackButton,
  useDiscardGuard,
} from '@/design';
import { useParsedForm } from '@/features/forms/useParsedForm';
import { DoseAmountField } from '@/features/medication/DoseAmountField';
import { MedicineFields } from '@/features/medication/MedicineFields';
import {
  EMPTY_MEDICINE_VALUES,
  EMPTY_SCHEDULE_VALUES,
  getHighDoseQuestion,
  parseMedicine,
  type Medicine,
} from '@/features/medication/medicineForm';
import { ScheduleFields } from '@/features/medication/ScheduleFields';
import { writeWithUndo } from '@/features/undo/undo';
import { getCurrentMoment, useNowMs, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { useDoseState } from '../queries';
import { NextDoseNotice } from './NextDoseNotice';
import {
  createSwitchedMedication,
  createSwitchWrites,
  parseRegimen,
  type Regimen,
} from './switchForm';

/** Two steps: the medicine, then its amount and schedule. */
export function SwitchScreen(): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const today = useToday();
  const nowMs = useNowMs();
  const state = useDoseState();
  const [id] = useState(randomUUID);
  const medicineForm = useParsedForm(EMPTY_MEDICINE_VALUES, parseMedicine);
  const regimenForm = useParsedForm(
    { ...EMPTY_SCHEDULE_VALUES, amount: '', startDate: today },
    parseRegimen,
  );
  const [medicine, setMedicine] = useState<Medicine | null>(null);
  const [question, setQuestion] = useState<string | null>(null);
  const { discardSheet, closeScreen } = useDiscardGuard(medicineForm.isDirty);
  const { values, errors, setValues } = regimenForm;
  useBackButton(medicine !== null, () => setMedicine(null));

  function selectMedicine(selected: Medicine): void {
    setValues({
      frequency: findMedicineProduct(selected.productId)?.frequency ?? values.frequency,
    });
    setMedicine(selected);
  }

  async function saveMedication(regimen: Regimen): Promise<void> {
    if (!medicine) return;
    const highDoseQuestion = getHighDoseQuestion(medicine, regimen.doseMg);
    if (highDoseQuestion && !question) return setQuestion(highDoseQuestion);
    setQuestion(null);
    const moment = getCurrentMoment(locale);
    const writes = createSwitchWrites(
      state?.history.medications ?? [],
      { id, medicine, ...regimen, nowMs: moment.nowMs },
      moment.today,
    );
    await writeWithUndo(store, writes, `Now tracking ${medicine.name}`);
    closeScreen();
  }

  if (!medicine) {
    return (
      <Screen
        key="medicine"
        title={state === null ? 'Your medicine' : 'Switch medicine'}
        footer={<Button label="Continue" onPress={() => medicineForm.submit(selectMedicine)} />}
      >
        {state === undefined ? <Skeleton height={360} /> : <MedicineFields form={medicineForm} />}
        {discardSheet}
      </Screen>
    );
  }
  const parsed = parseRegimen(values);
  return (
    <Screen
      key="regimen"
      title={medicine.name}
      onBack={() => setMedicine(null)}
      footer={<Button label="Save medicine" onPress={() => regimenForm.submit(saveMedication)} />}
    >
      <Card>
        <Text color="textMuted">
          Enter what your prescriber gave you. Amounts don’t carry over between medicines.
        </Text>
        <DoseAmountField
          label="Amount"
          productId={medicine.productId}
          text={values.amount}
          error={errors.amount}
          onChangeText={(amount) => setValues({ amount })}
        />
        <DateField
          label="Starts on"
          value={values.startDate}
          minimumDate={EARLIEST_DOSE_DATE}
          onChange={(startDate) => setValues({ startDate })}
        />
      </Card>
      <Card>
        <ScheduleFields form={regimenForm} route={medicine.route} />
      </Card>
      {parsed.isValid && (
        <NextDoseNotice
          medication={createSwitchedMedication({ id, medicine, ...parsed.value, nowMs }, today)}
          doses={state?.history.doses ?? []}
        />
      )}
      {state?.summary.medication.endDate === null && (
        <Notice
          message={`Your ${state.summary.medication.name} schedule ends. Its doses stay in your history and on your chart.`}
        />
      )}
      <ConfirmSheet
        isOpen={question !== null}
        onClose={() => setQuestion(null)}
        title="Is that right?"
        message={question ?? ''}
        confirmLabel="Yes, that’s my dose"
        cancelLabel="Change it"
        onConfirm={() => regimenForm.submit(saveMedication)}
      />
      {discardSheet}
    </Screen>
  );
}
