import { addDaysToDate } from '@evenweek/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  DateField,
  FieldError,
  IconButton,
  NumberField,
  Row,
  Text,
} from '@/design';

import type { TitrationStepValues } from '../onboardingDraft';
import { findHighDoseQuestion } from '../parseOnboarding';
import { HighDoseNotice } from './HighDoseNotice';
import type { StepProps } from './stepProps';

export function TitrationStep({ form: { values, errors, setValues } }: StepProps): ReactNode {
  const steps = values.titrationSteps;

  function addStep(): void {
    const lastStep = steps.at(-1);
    // Neither the amount nor the interval is suggested: both come from the prescriber.
    const startDate = lastStep ? addDaysToDate(lastStep.startDate, 1) : values.startDate;
    setValues({ titrationSteps: [...steps, { doseMg: '', startDate }] });
  }

  function updateStep(stepIndex: number, patch: Partial<TitrationStepValues>): void {
    setValues({
      titrationSteps: steps.map((step, index) =>
        index === stepIndex ? { ...step, ...patch } : step,
      ),
    });
  }

  return (
    <Column gap="md">
      {steps.map((step, index) => (
        <Card key={index}>
          <Row isSpaced>
            <Text variant="cardTitle">Step {index + 1}</Text>
            <IconButton
              icon={Trash}
              accessibilityLabel={`Remove step ${index + 1}`}
              onPress={() => setValues({ titrationSteps: steps.filter((other) => other !== step) })}
            />
          </Row>
          <NumberField
            label="Dose"
            suffix="mg"
            value={step.doseMg}
            onChangeText={(doseMg) => updateStep(index, { doseMg })}
          />
          <HighDoseNotice question={findHighDoseQuestion({ ...values, doseMg: step.doseMg })} />
          <DateField
            label="From"
            value={step.startDate}
            onChange={(startDate) => updateStep(index, { startDate })}
          />
        </Card>
      ))}
      {errors.titrationSteps ? <FieldError message={errors.titrationSteps} /> : null}
      <Button label="Add a step" icon={Plus} variant="soft" onPress={addStep} />
    </Column>
  );
}
