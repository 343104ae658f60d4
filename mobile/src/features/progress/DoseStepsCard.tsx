import {
  countDaysBetween,
  formatCount,
  formatDose,
  formatMeasurementChange,
} from '@evenweek/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Divider, Row, Text } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { formatEntryDate } from './formatEntryDate';
import type { DoseStepResult } from './queries';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 12;
/** A weekly rate from weigh-ins closer together than this is mostly noise. */
const MIN_RATE_DAYS = 14;

function StepRow({ step, hasName }: { step: DoseStepResult; hasName: boolean }): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const { medicationName, doseMg, doseCount, startDate, endDate, weightChange } = step;
  const dates =
    endDate === today
      ? `Since ${formatEntryDate(startDate, today)}`
      : `${formatEntryDate(startDate, today)} to ${formatEntryDate(endDate, today)}`;
  const dayCount = weightChange
    ? countDaysBetween(weightChange.start.localDate, weightChange.end.localDate)
    : 0;
  return (
    <Row gap="md" accessible>
      <Column isFlexible>
        <Text variant="bodyStrong">
          {hasName ? `${medicationName} ${formatDose(doseMg)}` : formatDose(doseMg)}
        </Text>
        <Text variant="caption" color="textMuted">
          {dates} · {formatCount(doseCount, 'dose')}
        </Text>
      </Column>
      <Column style={styles.result}>
        {weightChange ? (
          <Text variant="bodyStrong" color="primary">
            {formatMeasurementChange('weight_kg', weightChange.changeKg, profile)}
          </Text>
        ) : (
          <Text variant="caption" color="textMuted">
            Needs 2 weigh-ins
          </Text>
        )}
        {weightChange && dayCount >= MIN_RATE_DAYS && (
          <Text variant="caption" color="textMuted">
            {formatMeasurementChange('weight_kg', (7 * weightChange.changeKg) / dayCount, profile)}{' '}
            a week
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** `steps` are oldest first, and are listed newest first. */
export function DoseStepsCard({ steps }: { steps: readonly DoseStepResult[] }): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasNames = new Set(steps.map((step) => step.medicationName)).size > 1;
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        Change at each dose
      </Text>
      {steps.length === 0 && (
        <Text color="textMuted">
          Log your doses, and your weight change at each amount appears here.
        </Text>
      )}
      {steps
        .slice(-rowCount)
        .reverse()
        .map((step, index) => (
          <Column key={index} gap="md">
            {index > 0 && <Divider />}
            <StepRow step={step} hasName={hasNames} />
          </Column>
        ))}
      {steps.length > rowCount && (
        <Button
          label="Show earlier doses"
          variant="soft"
          isCompact
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ result: { maxWidth: '45%', alignItems: 'flex-end' } });
