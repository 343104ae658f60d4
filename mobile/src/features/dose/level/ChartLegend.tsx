import { formatNumber, type LevelModel } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { Row, SPACING, Text, TONES, useTheme } from '@/design';

import { getSeriesTone } from './chartGeometry';
import { findHighestProteinG } from './LevelOverlays';
import type { ChartLogs } from './queries';

function LegendItem({ label, ...lineProps }: { label: string } & LineProps): ReactNode {
  return (
    <Row gap="xs" style={styles.item}>
      <Svg width={20} height={12} aria-hidden>
        <Line x1={2} x2={18} y1={6} y2={6} strokeWidth={2.5} strokeLinecap="round" {...lineProps} />
      </Svg>
      <Text variant="label" color="textMuted" style={styles.shrinking}>
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({
  model,
  overlays,
}: {
  model: LevelModel;
  overlays: ChartLogs;
}): ReactNode {
  const { colors } = useTheme();
  const { series: allSeries } = model;
  const hasProjection = allSeries.some(({ doses }) => doses.some(({ id }) => id === null));
  const hasChange =
    allSeries.length > 1 ||
    allSeries.some(({ doses }) =>
      doses.some(({ id, doseMg }) => id !== null && doseMg !== doses[0]?.doseMg),
    );
  return (
    <Row gap="xs" isWrapping>
      {allSeries.length > 1 &&
        allSeries.map((series) => (
          <LegendItem
            key={series.key}
            label={series.medication.name}
            stroke={colors[TONES[getSeriesTone(model, series)].color]}
          />
        ))}
      <LegendItem
        label={hasProjection ? 'If taken as scheduled' : 'With no further doses'}
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray="1.5 5"
      />
      <LegendItem
        label="Dose, mg"
        stroke={colors.primary}
        strokeOpacity={0.25}
        strokeWidth={10}
        x1={5}
        x2={15}
      />
      {hasChange && (
        <LegendItem label="Change" stroke={colors.primary} strokeWidth={10} x1={5} x2={15} />
      )}
      {overlays.symptoms.length > 0 && (
        <LegendItem
          label="Symptom, larger if worse"
          stroke={colors.gentle}
          strokeWidth={8}
          x1={10}
          x2={10.1}
        />
      )}
      {overlays.protein.length > 0 && (
        <LegendItem
          label={`Daily protein, up to ${formatNumber(findHighestProteinG(overlays.protein))} g`}
          stroke={colors.protein}
          strokeWidth={5}
          strokeLinecap="butt"
          x1={10}
          x2={10}
          y1={0}
          y2={12}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1, paddingRight: SPACING.xs },
  shrinking: { flexShrink: 1 },
});
