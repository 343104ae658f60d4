import {
  addDaysToDate,
  clamp,
  countDaysBetween,
  getInstantMs,
  getLocalDate,
} from '@evenweek/domain';
import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { openDose } from '../doseActions';
import type { ChartWindow } from './chartWindow';
import { describeMoment, type ReadingSource } from './levelReading';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface LevelDayStepperProps {
  summary: string;
  source: ReadingSource;
  chartWindow: ChartWindow;
  children: ReactNode;
}

/** Presents the chart to a screen reader as one adjustable element that steps through the visible days. */
export function LevelDayStepper({
  summary,
  source,
  chartWindow,
  children,
}: LevelDayStepperProps): ReactNode {
  const { model, markers, timeZone } = source;
  const today = getLocalDate(model.nowMs, timeZone);
  const [selectedDate, setSelectedDate] = useState(today);
  const firstDate = getLocalDate(chartWindow.startMs, timeZone);
  const lastIndex = countDaysBetween(firstDate, getLocalDate(chartWindow.endMs - 1, timeZone));
  const dayIndex = clamp(countDaysBetween(firstDate, selectedDate), 0, lastIndex);
  const date = addDaysToDate(firstDate, dayIndex);
  const doseAtMs = markers.find(({ dose }) => dose.localDate === date)?.dose.takenAtMs;
  const atMs = date === today ? model.nowMs : (doseAtMs ?? getInstantMs(date, '12:00', timeZone));
  const { title, detail, doseId } = describeMoment(source, atMs);

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') setSelectedDate(addDaysToDate(date, 1));
    if (actionName === 'decrement') setSelectedDate(addDaysToDate(date, -1));
    if (actionName === 'activate' && doseId) openDose(doseId);
  }

  return (
    <View
      accessible
      // iOS derives no adjustable trait from role="slider", so VoiceOver could not step.
      accessibilityRole="adjustable"
      aria-label={summary}
      accessibilityHint="Adjust to step through the days. Activate on a logged dose to open it."
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={dayIndex}
      aria-valuetext={[title, detail].filter(Boolean).join(' · ').replaceAll(' · ', ', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
    >
      {children}
    </View>
  );
}
