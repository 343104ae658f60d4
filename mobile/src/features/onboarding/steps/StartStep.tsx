import { addDaysToDate, getWeekday, type LocalDate } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Column, DateField, FieldError, OptionTile } from '@/design';
import { useToday } from '@/services/clock';

import type { StepProps } from './stepProps';

export function StartStep({ form: { values, errors, setValues } }: StepProps): ReactNode {
  const today = useToday();
  const weekday =
    values.frequency === 'weekly' ? (values.shotWeekday ?? getWeekday(today)) : getWeekday(today);
  const previousShotDate = addDaysToDate(today, -((getWeekday(today) - weekday + 7) % 7));
  const nextShotDate = previousShotDate === today ? today : addDaysToDate(previousShotDate, 7);

  function chooseHasStarted(hasStarted: boolean): void {
    if (hasStarted === values.hasStarted) return;
    setValues({
      hasStarted,
      lastDoseDate: previousShotDate,
      startDate: hasStarted ? previousShotDate : nextShotDate,
    });
  }

  function setLastDoseDate(lastDoseDate: LocalDate): void {
    setValues({
      lastDoseDate,
      startDate: lastDoseDate < values.startDate ? lastDoseDate : values.startDate,
    });
  }

  return (
    <Column gap="xl">
      <Column gap="sm" role="radiogroup" aria-label="Have you started?">
        <OptionTile
          title="Yes, I’ve taken at least one dose"
          isSelected={values.hasStarted === true}
          onPress={() => chooseHasStarted(true)}
        />
        <OptionTile
          title="Not yet"
          isSelected={values.hasStarted === false}
          onPress={() => chooseHasStarted(false)}
        />
        {errors.hasStarted ? <FieldError message={errors.hasStarted} /> : null}
      </Column>
      {values.hasStarted === true && (
        <>
          <DateField
            label="Last dose"
            value={values.lastDoseDate}
            maximumDate={today}
            error={errors.lastDoseDate}
            onChange={setLastDoseDate}
          />
          <DateField
            label="First dose"
            hint="Roughly is fine. You can add the doses in between later."
            value={values.startDate}
            maximumDate={values.lastDoseDate}
            error={errors.startDate}
            onChange={(startDate) => setValues({ startDate })}
          />
        </>
      )}
      {values.hasStarted === false && (
        <DateField
          label="Start date"
          value={values.startDate}
          minimumDate={today}
          error={errors.startDate}
          onChange={(startDate) => setValues({ startDate })}
        />
      )}
    </Column>
  );
}
