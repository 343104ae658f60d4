import {
  changeSchedule,
  createSave,
  getDefaultScheduleStart,
  hasDifferentDays,
  type LocalDate,
  type ScheduleChange,
} from '@evenweek/domain';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, Card, DateField, Screen, useDiscardGuard } from '@/design';
import { useParsedForm } from '@/features/forms/useParsedForm';
import {
  convertScheduleToValues,
  parseSchedule,
  type ScheduleSettings,
} from '@/features/medication/medicineForm';
import { ScheduleFields } from '@/features/medication/ScheduleFields';
import { writeWithUndo } from '@/features/undo/undo';
import { useToday } from '@/services/clock';

import { DoseStateScreen } from '../DoseStateScreen';
import { filterByMedication, type DoseState } from '../queries';
import { NextDoseNotice } from './NextDoseNotice';

const TITLE = 'Schedule';

function ScheduleContent({ history, summary: { medication } }: DoseState): ReactNode {
  const store = useStore();
  const today = useToday();
  const form = useParsedForm(convertScheduleToValues(medication), parseSchedule);
  const [chosenStartDate, setChosenStartDate] = useState<LocalDate | null>(null);
  const { discardSheet, closeScreen } = useDiscardGuard(form.isDirty);
  const doses = filterByMedication(history.doses, medication.id);

  function getStartDate(schedule: ScheduleSettings): LocalDate {
    return chosenStartDate ?? getDefaultScheduleStart(medication, schedule, doses[0], today);
  }

  function applySchedule(schedule: ScheduleSettings): ScheduleChange {
    return changeSchedule(medication, doses, schedule, getStartDate(schedule));
  }

  async function saveSchedule(schedule: ScheduleSettings): Promise<void> {
    const change = applySchedule(schedule);
    const doseWrites = change.doses
      .filter((dose, index) => dose !== doses[index])
      .map((dose) => createSave('doseLog', dose));
    await writeWithUndo(
      store,
      [createSave('medication', change.medication), ...doseWrites],
      'Schedule saved',
    );
    closeScreen();
  }

  const parsed = parseSchedule(form.values);
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save schedule" onPress={() => form.submit(saveSchedule)} />}
    >
      <Card>
        <ScheduleFields form={form} route={medication.route} />
        {parsed.isValid && hasDifferentDays(medication, parsed.value) && (
          <DateField
            label="New schedule starts"
            value={getStartDate(parsed.value)}
            minimumDate={today}
            onChange={setChosenStartDate}
          />
        )}
      </Card>
      {parsed.isValid && <NextDoseNotice {...applySchedule(parsed.value)} />}
      {discardSheet}
    </Screen>
  );
}

export function ScheduleScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={ScheduleContent} />;
}
