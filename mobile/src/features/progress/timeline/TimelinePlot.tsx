import type { MeasurementType } from '@evenweek/domain';
import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS, RADIUS, TEXT_STYLES, useTheme, type ColorName } from '@/design';

import {
  AXIS_WIDTH,
  LANE_HEIGHT,
  LANE_LABEL_HEIGHT,
  WEIGHT_PLOT_HEIGHT,
  type TimelineLayout,
} from './timelineLayout';

const SERIES_COLORS: Record<MeasurementType, ColorName> = {
  weight_kg: 'primary',
  waist_cm: 'water',
  strength_kg: 'protein',
  steps: 'fibre',
};

const DATE_AXIS_HEIGHT = 22;
const LABEL_FONT = { fontFamily: FONTS.semibold, fontSize: TEXT_STYLES.label.fontSize };

/** The static drawing. It does not render again while the cursor moves. */
export function TimelinePlot({ layout }: { layout: TimelineLayout }): ReactNode {
  const { colors } = useTheme();
  const { plotWidth, height, weight, lanes, bands, weightTicks, dateTicks } = layout;
  const width = plotWidth + AXIS_WIDTH;
  return (
    <Svg width={width} height={height + DATE_AXIS_HEIGHT} aria-hidden>
      {bands.length === 0 && (
        <Rect
          width={plotWidth}
          height={WEIGHT_PLOT_HEIGHT}
          rx={RADIUS.sm}
          fill={colors.background}
        />
      )}
      {bands.map((band, index) => (
        <Fragment key={index}>
          <Rect
            x={band.x}
            width={band.width}
            height={WEIGHT_PLOT_HEIGHT}
            rx={Math.min(RADIUS.sm, band.width / 4)}
            fill={colors.primarySoft}
            opacity={(bands.length - index) % 2 === 1 ? 1 : 0.45}
          />
          {band.label && (
            <SvgText
              {...LABEL_FONT}
              fontFamily={FONTS.bold}
              x={band.x + Math.min(10, band.width / 12)}
              y={WEIGHT_PLOT_HEIGHT - 9}
              fill={colors.primary}
            >
              {band.label}
            </SvgText>
          )}
        </Fragment>
      ))}
      <Path
        d={weightTicks.map(({ y }) => `M0 ${y}H${plotWidth}`).join('')}
        stroke={colors.fieldBorder}
        strokeOpacity={0.6}
        strokeDasharray="3 4"
      />
      {weightTicks.map(({ y, label }) => (
        <SvgText
          key={label}
          {...LABEL_FONT}
          x={width}
          y={y + 4}
          textAnchor="end"
          fill={colors.textMuted}
        >
          {label}
        </SvgText>
      ))}
      <Path
        d={weight.pointsPath}
        stroke={colors.primary}
        strokeOpacity={0.5}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d={weight.linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {weight.lastPoint && (
        <Circle
          cx={weight.lastPoint.x}
          cy={weight.lastPoint.y}
          r={6}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
      {lanes.map(({ type, linePath, pointsPath }, index) => (
        <G
          key={type}
          transform={`translate(0 ${WEIGHT_PLOT_HEIGHT + index * LANE_HEIGHT + LANE_LABEL_HEIGHT})`}
          stroke={colors[SERIES_COLORS[type]]}
          strokeLinecap="round"
        >
          <Path d={linePath} fill="none" strokeWidth={1.75} />
          <Path d={pointsPath} strokeWidth={5} />
        </G>
      ))}
      {dateTicks.map(({ x, label }) => (
        <SvgText
          key={x}
          {...LABEL_FONT}
          x={x}
          y={height + DATE_AXIS_HEIGHT - 4}
          textAnchor="middle"
          fill={colors.textMuted}
        >
          {label}
        </SvgText>
      ))}
    </Svg>
  );
}
