import {
  capitalizeFirstLetter,
  findDoseDoubt,
  formatDose,
  parseNumber,
  RANGES,
  type ExternalDose,
} from '@evenweek/domain';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  ChoiceChips,
  Column,
  ConfirmSheet,
  IconTile,
  Notice,
  Row,
  Screen,
  Text,
} from '@/design';
import { useDoseSubmission } from '@/features/dose/log/useDoseSubmission';
import type { DoseState } from '@/features/dose/queries';
import { DoseAmountField } from '@/features/medication/DoseAmountField';
import { getHighDoseQuestion } from '@/features/medication/medicineForm';
import { useTimeZone, useToday } from '@/services/clock';

import { describeDoubt, describeTapMoment, describeTapSource } from './externalDoseText';

interface ExternalDoseFormProps extends DoseState {
  title: string;
  dose: ExternalDose;
  onLogged: () => void;
  onDiscard: () => unknown;
}

/** Asks the member to confirm a tap. Its time is kept; a doubtful amount starts empty. */
export function ExternalDoseForm({
  title,
  dose,
  history,
  summary,
  onLogged,
  onDiscard,
}: ExternalDoseFormProps): ReactNode {
  const today = useToday();
  const timeZone = useTimeZone();
  const [doubt] = useState(() => findDoseDoubt(dose, history, timeZone));
  const isAmountDoubtful = doubt?.type === 'amount' || doubt?.type === 'medicine';
  const [medicationId, setMedicationId] = useState(
    doubt?.type === 'medicine' ? summary.medication.id : dose.medicationId,
  );
  const [amountText, setAmountText] = useState(isAmountDoubtful ? '' : String(dose.doseMg));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [highAmountQuestion, setHighAmountQuestion] = useState<string | null>(null);
  const { submitDose, questionSheet } = useDoseSubmission(onLogged);

  const medicationChoices = history.medications.filter(
    ({ id }) => id === dose.medicationId || id === summary.medication.id,
  );
  const medication = medicationChoices.find(({ id }) => id === medicationId) ?? summary.medication;
  const amount = parseNumber(amountText, RANGES.doseMg);

  async function logDose(isAmountConfirmed: boolean): Promise<void> {
    setHasSubmitted(true);
    if (!amount.isValid) return;
    const question = isAmountConfirmed ? null : getHighDoseQuestion(medication, amount.value);
    setHighAmountQuestion(question);
    if (question) return;
    await submitDose({
      ...dose,
      medicationId: medication.id,
      doseMg: amount.value,
      isDuplicateConfirmed: doubt?.type === 'duplicate',
    });
  }

  const logLabel = amount.isValid ? `Log ${formatDose(amount.value)}` : 'Log dose';
  const footer = (
    <>
      <Button
        label={doubt?.type === 'duplicate' ? `${logLabel} anyway` : logLabel}
        onPress={() => logDose(false)}
      />
      <Button label="Don’t log it" variant="soft" onPress={onDiscard} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Card>
        <Row gap="md">
          <IconTile icon={Clock} size={48} />
          <Column isFlexible>
            <Text variant="cardTitle">
              {capitalizeFirstLetter(describeTapMoment(dose, today, timeZone))}
            </Text>
            <Text variant="caption" color="textMuted">
              {describeTapSource(dose)} · {medication.name}
            </Text>
          </Column>
        </Row>
      </Card>
      {doubt && <Notice tone="full" message={describeDoubt(dose, doubt, today)} />}
      <Card>
        {doubt?.type === 'medicine' && medicationChoices.length > 1 && (
          <ChoiceChips
            label="Medicine"
            options={medicationChoices.map(({ id, name }) => ({ value: id, label: name }))}
            value={medication.id}
            onChange={setMedicationId}
          />
        )}
        <DoseAmountField
          label="Amount"
          productId={medication.productId}
          text={amountText}
          error={hasSubmitted && !amount.isValid ? amount.message : undefined}
          onChangeText={setAmountText}
        />
      </Card>
      <ConfirmSheet
        isOpen={highAmountQuestion !== null}
        onClose={() => setHighAmountQuestion(null)}
        title="Is that right?"
        message={highAmountQuestion ?? ''}
        confirmLabel="Yes, log it"
        onConfirm={() => logDose(true)}
      />
      {questionSheet}
    </Screen>
  );
}
