import {
  buildLevelModel,
  getDoseNoun,
  getLocalDate,
  getTimeToPeakHours,
  readCurrentLevel,
  type CurrentLevel,
  type LocalDate,
} from '@evenweek/domain';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Column,
  Row,
  SegmentedControl,
  SIZE,
  SPACING,
  Text,
  Touchable,
  type Option,
} from '@/design';
import { useLayoutWidth } from '@/design/charts/useLayoutWidth';
import { useNowMs, useTimeZone, useToday } from '@/services/clock';

import { formatShortDate } from '../doseText';
import type { DoseState } from '../queries';
import { ChartToggle, PeriodNavigator } from './ChartControls';
import { ChartLegend } from './ChartLegend';
import { getChartWindow, type ChartRange } from './chartWindow';
import { EstimateSheet } from './EstimateSheet';
import { LevelChart } from './LevelChart';
import { describeChart } from './levelText';
import { useChartLogs } from './queries';

const RANGE_OPTIONS: Option<ChartRange>[] = [
  { value: 'week', label: 'Week' },
  { value: 'fourWeeks', label: '4 weeks' },
  { value: 'threeMonths', label: '3 months' },
  { value: 'all', label: 'All' },
];

function LevelFigure({
  level,
  hasAbsorption,
}: {
  level: CurrentLevel;
  hasAbsorption: boolean;
}): ReactNode {
  const trend = level.percent > 0 ? ` · ${level.trend}` : '';
  return (
    <Row isWrapping style={styles.figure}>
      <Text variant="figure" isTabular>
        {level.percent}%
      </Text>
      <Text variant="caption" color="textMuted">
        of peak{trend}
        {hasAbsorption && ' · with absorption'}
      </Text>
    </Row>
  );
}

export function LevelCard({ history, summary: { medication, nextDose } }: DoseState): ReactNode {
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  const today = useToday();
  const { width, onLayout } = useLayoutWidth();
  const [range, setRange] = useState<ChartRange>('fourWeeks');
  const [pannedEndMs, setPannedEndMs] = useState<number | null>(null);
  const [hasAbsorption, setHasAbsorption] = useState(false);
  const [hasSymptoms, setHasSymptoms] = useState(false);
  const [hasProtein, setHasProtein] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const model = buildLevelModel(
    history,
    nowMs,
    timeZone,
    hasAbsorption ? 'absorption' : 'standard',
  );
  const level = readCurrentLevel(model);
  const chartWindow = getChartWindow(model, level ? range : 'week', pannedEndMs);
  const { startMs, endMs, spanMs } = chartWindow;
  const logs = useChartLogs(
    getLocalDate(startMs - spanMs, timeZone),
    getLocalDate(endMs + spanMs, timeZone),
  );
  const overlays = {
    symptoms: hasSymptoms ? logs.symptoms : [],
    protein: hasProtein ? logs.protein : [],
  };
  const firstDate = getLocalDate(startMs, timeZone);
  const lastDate = getLocalDate(endMs - 1, timeZone);
  const period = `${formatShortDate(firstDate, today)} – ${formatShortDate(lastDate, today)}`;
  const isInPeriod = ({ localDate }: { localDate: LocalDate }): boolean =>
    localDate >= firstDate && localDate <= lastDate;
  const canShowAbsorption = model.series.some(
    (series) => getTimeToPeakHours(series.medication) !== null,
  );

  function panTo(nextEndMs: number): void {
    setPannedEndMs(nextEndMs >= model.endMs ? null : nextEndMs);
  }

  function selectRange(nextRange: ChartRange): void {
    setRange(nextRange);
    setPannedEndMs(null);
  }

  return (
    <Card style={styles.card}>
      <Column>
        <Row gap="xxs" style={styles.header}>
          <Column style={styles.caption}>
            <Text variant="caption" color="textMuted">
              {level && model.series.length > 1 ? level.medication.name : 'Medicine'} level now
            </Text>
          </Column>
          <Touchable
            accessibilityLabel="Estimate. How this is estimated"
            onPress={() => setIsSheetOpen(true)}
            style={styles.estimate}
          >
            <Badge icon={Info} label="Estimate" />
          </Touchable>
        </Row>
        {level ? (
          <LevelFigure
            level={level}
            hasAbsorption={Boolean(model.currentSeries?.timeToPeakHours)}
          />
        ) : (
          <Column gap="xs" style={styles.empty}>
            <Text variant="heading">No doses yet</Text>
            <Text color="textMuted">
              Log your first {getDoseNoun(medication.route)} and your curve starts here.
            </Text>
          </Column>
        )}
        <View testID="level-chart" onLayout={onLayout}>
          {width > 0 && model.series.length > 0 && (
            <LevelChart
              key={range}
              model={model}
              chartWindow={chartWindow}
              width={width}
              summary={describeChart(level, period)}
              logs={logs}
              overlays={overlays}
              overdueAtMs={nextDose?.state === 'overdue' ? nextDose.atMs : null}
              onPan={panTo}
            />
          )}
        </View>
        {level && <PeriodNavigator chartWindow={chartWindow} period={period} onPan={panTo} />}
      </Column>
      {level && (
        <>
          <SegmentedControl
            accessibilityLabel="Chart range"
            options={RANGE_OPTIONS}
            value={range}
            onChange={selectRange}
          />
          <Row gap="xs" isWrapping>
            <ChartToggle
              label="Symptoms"
              tone="gentle"
              isOn={hasSymptoms}
              onChange={setHasSymptoms}
            />
            <ChartToggle
              label="Protein"
              tone="protein"
              isOn={hasProtein}
              onChange={setHasProtein}
            />
            {canShowAbsorption && (
              <ChartToggle
                label="With absorption"
                tone="primary"
                isOn={hasAbsorption}
                onChange={setHasAbsorption}
              />
            )}
          </Row>
        </>
      )}
      {model.series.length > 0 && <ChartLegend model={model} overlays={overlays} />}
      {hasSymptoms && !logs.symptoms.some(isInPeriod) && (
        <Text variant="label" color="textMuted">
          No symptoms logged in this period.
        </Text>
      )}
      {hasProtein && !logs.protein.some(isInPeriod) && (
        <Text variant="label" color="textMuted">
          No meals logged in this period.
        </Text>
      )}
      <EstimateSheet
        medications={history.medications}
        initialMedication={level?.medication ?? medication}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  // Large text moves the badge above the caption, which stays next to its figure.
  header: { marginTop: -SPACING.sm, flexWrap: 'wrap-reverse' },
  caption: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  estimate: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  figure: { alignItems: 'baseline', marginTop: -SPACING.md, pointerEvents: 'none' },
  empty: { marginTop: -SPACING.xs },
});
