import {
  convertMeasurementToText,
  formatMeasurement,
  formatMeasurementChange,
  formatNumber,
  formatRelativeDate,
  getMeasurementUnit,
  isMeasuredInStone,
  LB_PER_STONE,
  MEASUREMENT_LABELS,
  MEASUREMENT_RANGES,
  type BodyUnits,
  type LocalDate,
  type QuantityText,
} from '@evenweek/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, DateField, FieldError, Row, SPACING, Text, TEXT_STYLES, TextBox } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { MEASUREMENT_KINDS } from './measurementKinds';
import { Ruler } from './Ruler';
import type { MeasurementForm } from './useMeasurementForm';

function describeComparison(
  { type, previous, value }: MeasurementForm,
  units: BodyUnits,
  today: LocalDate,
): string {
  if (!previous) return MEASUREMENT_KINDS[type].advice;
  const lastEntry = `${formatMeasurement(type, previous.value, units)}, ${formatRelativeDate(previous.localDate, today)}`;
  const isSame =
    value === null ||
    formatMeasurement(type, value, units) === formatMeasurement(type, previous.value, units);
  return isSame
    ? `Last entry: ${lastEntry}`
    : `${formatMeasurementChange(type, value - previous.value, units)} from ${lastEntry}`;
}

export function MeasurementFields({ form }: { form: MeasurementForm }): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const [typingCount, setTypingCount] = useState(0);
  const { type, text, errors } = form;
  const label = MEASUREMENT_LABELS[type];
  const isStone = isMeasuredInStone(type, profile);
  const { symbol, metricPerUnit } = getMeasurementUnit(type, profile);
  const { rulerStep, rulerStartValue } = MEASUREMENT_KINDS[type];
  const metricPerTick = rulerStep * metricPerUnit;
  const { minimum, maximum } = MEASUREMENT_RANGES[type];

  function handleTyping(change: Partial<QuantityText>): void {
    form.setText({ ...text, ...change });
    setTypingCount(typingCount + 1);
  }

  function formatTick(tick: number): string {
    const amount = Math.round(tick * rulerStep);
    return isStone
      ? `${Math.floor(amount / LB_PER_STONE)} st ${amount % LB_PER_STONE}`
      : formatNumber(amount);
  }

  const boxProps = {
    selectTextOnFocus: true,
    maxLength: 9,
    maxFontSizeMultiplier: 1.2,
    isInvalid: Boolean(errors.value),
    style: styles.figure,
  };
  return (
    <Column gap="md">
      <Row style={[styles.boxes, isStone && styles.wideBoxes]}>
        <Column isFlexible>
          <TextBox
            {...boxProps}
            accessibilityLabel={isStone ? 'Weight, stone' : label}
            suffix={isStone ? 'st' : symbol}
            inputMode={isStone || type === 'steps' ? 'numeric' : 'decimal'}
            value={text.major}
            onChangeText={(major) => handleTyping({ major })}
          />
        </Column>
        {isStone && (
          <Column isFlexible>
            <TextBox
              {...boxProps}
              accessibilityLabel="Weight, pounds"
              suffix="lb"
              inputMode="decimal"
              value={text.minor}
              onChangeText={(minor) => handleTyping({ minor })}
            />
          </Column>
        )}
      </Row>
      <Column style={styles.message}>
        {errors.value ? (
          <FieldError message={errors.value} />
        ) : (
          <Text variant="caption" color="textMuted" isCentered>
            {describeComparison(form, profile, today)}
          </Text>
        )}
      </Column>
      <Ruler
        key={typingCount}
        name={label.toLowerCase()}
        initialTick={Math.round(
          (form.value ?? form.previous?.value ?? rulerStartValue) / metricPerTick,
        )}
        minimumTick={Math.ceil(minimum / metricPerTick)}
        maximumTick={Math.floor(maximum / metricPerTick)}
        formatTick={formatTick}
        onChange={(tick) =>
          form.setText(convertMeasurementToText(type, tick * metricPerTick, profile))
        }
      />
      <DateField
        label="Date"
        value={form.date}
        maximumDate={today}
        onChange={form.setDate}
        error={errors.date}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  boxes: { width: '100%', maxWidth: 220, alignSelf: 'center', marginTop: SPACING.xs },
  wideBoxes: { maxWidth: 300 },
  figure: {
    fontFamily: TEXT_STYLES.figure.fontFamily,
    fontSize: TEXT_STYLES.figure.fontSize,
    textAlign: 'center',
    paddingVertical: SPACING.sm,
  },
  message: { alignItems: 'center' },
});
