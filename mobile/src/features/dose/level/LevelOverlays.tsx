import { DAY_MS, getInstantMs, getRelativeLevel, type LevelModel } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/design';
import { selectSpacedItems } from '@/design/charts/selectSpacedItems';
import { useTimeZone, useToday } from '@/services/clock';

import { getLevelY, type ChartLayer } from './chartGeometry';
import type { ChartLogs } from './queries';

/** The height of the tallest protein bar, as a share of the plot's. */
const PROTEIN_BAR_SHARE = 0.32;
const SYMPTOM_GAP = 6;

export function findHighestProteinG(protein: ChartLogs['protein']): number {
  return protein.reduce((highest, { proteinG }) => Math.max(highest, proteinG), 0);
}

export function ProteinBars({
  protein,
  layer,
}: {
  protein: ChartLogs['protein'];
  layer: ChartLayer;
}): ReactNode {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const today = useToday();
  const highestG = Math.max(1, findHighestProteinG(protein));
  const dayWidth = layer.getX(DAY_MS) - layer.getX(0);
  // One zone offset serves every bar: an hour's error is invisible, and years of Intl calls are slow.
  const noonOffsetMs = getInstantMs(today, '12:00', timeZone) - Date.parse(today);
  const bars = protein.map(({ localDate, proteinG }) => {
    const x = layer.getX(Date.parse(localDate) + noonOffsetMs);
    return `M${x} ${getLevelY(0)}V${getLevelY((PROTEIN_BAR_SHARE * proteinG) / highestG)}`;
  });
  return (
    <Path
      testID="protein-bars"
      d={bars.join('')}
      stroke={colors.protein}
      strokeOpacity={0.6}
      strokeWidth={Math.max(0.5, dayWidth * 0.6)}
    />
  );
}

interface SymptomDotsProps {
  symptoms: ChartLogs['symptoms'];
  model: LevelModel;
  layer: ChartLayer;
}

/** Dots on the curve, sized by severity. Where they would overlap, the most severe is drawn. */
export function SymptomDots({ symptoms, model, layer }: SymptomDotsProps): ReactNode {
  const { colors } = useTheme();
  const dots = symptoms
    .map((symptom) => ({ ...symptom, x: layer.getX(symptom.atMs) }))
    .sort((first, second) => second.severity - first.severity);
  return selectSpacedItems(dots, SYMPTOM_GAP).map(({ id, x, atMs, severity }) => {
    const level = Math.max(0, ...model.series.map((series) => getRelativeLevel(series, atMs)));
    return (
      <Circle
        key={id}
        testID="symptom-dot"
        cx={x}
        cy={getLevelY(level)}
        r={3 + severity}
        fill={colors.gentle}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    );
  });
}
