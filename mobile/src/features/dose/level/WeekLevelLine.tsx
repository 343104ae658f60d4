import {
  addDaysToDate,
  formatLocalDate,
  getInstantMs,
  getRelativeLevel,
  listDates,
  type DoseSummary,
  type LevelModel,
  type LevelSeries,
} from '@evenweek/domain';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { FONTS, Row, Text, useTheme } from '@/design';
import { useLayoutWidth } from '@/design/charts/useLayoutWidth';
import { useTimeZone, useToday } from '@/services/clock';

import { buildLevelPaths } from './levelPaths';

const DAY_COUNT = 7;
const HEIGHT = 56;
const HALO_RADIUS = 10;

interface WeekLevelLineProps {
  model: LevelModel;
  series: LevelSeries;
  summary: DoseSummary;
}

/** Seven days of the level, for the hero: from the last shot if that was within them, or else around today. */
export function WeekLevelLine({
  model: { nowMs },
  series,
  summary,
}: WeekLevelLineProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const timeZone = useTimeZone();
  const { width, onLayout } = useLayoutWidth();
  const isInCycle =
    summary.medication.frequency !== 'daily' && (summary.daysSinceShot ?? DAY_COUNT) < DAY_COUNT;
  const cycleDose = isInCycle ? summary.lastDose : null;
  const startDate =
    cycleDose && cycleDose.localDate <= today ? cycleDose.localDate : addDaysToDate(today, -3);
  const startMs = getInstantMs(startDate, '00:00', timeZone);
  const endMs = getInstantMs(addDaysToDate(startDate, DAY_COUNT), '00:00', timeZone);
  const getX = scaleLinear([startMs, endMs], [HALO_RADIUS, width - HALO_RADIUS]);
  const getY = scaleLinear([0, 1], [HEIGHT - HALO_RADIUS / 2, HALO_RADIUS]);
  const paths = buildLevelPaths(
    series,
    { startMs: cycleDose?.takenAtMs ?? startMs, nowMs, endMs },
    { getX, getY },
  );
  const nowPoint = { cx: getX(nowMs), cy: getY(getRelativeLevel(series, nowMs)) };

  return (
    <View onLayout={onLayout} aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id="weekLevelFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.onHero} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.onHero} stopOpacity={0.06} />
          </LinearGradient>
        </Defs>
        <Path d={paths.pastArea} fill="url(#weekLevelFill)" />
        <Path
          d={paths.futureLine}
          fill="none"
          stroke={colors.onHeroMuted}
          strokeWidth={2}
          strokeDasharray="1.5 6"
          strokeLinecap="round"
        />
        <Path
          d={paths.pastLine}
          fill="none"
          stroke={colors.onHero}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...nowPoint} r={HALO_RADIUS} fill={colors.onHero} opacity={0.25} />
        <Circle {...nowPoint} r={5} fill={colors.onHero} />
      </Svg>
      <Row style={styles.days}>
        {listDates(startDate, DAY_COUNT).map((date) => (
          <Text
            key={date}
            variant="label"
            color={date === today ? 'onHero' : 'onHeroMuted'}
            isCentered
            maxFontSizeMultiplier={1.1}
            style={[styles.day, date === today && styles.today]}
          >
            {date === today ? 'Today' : formatLocalDate(date, 'EEE')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: 0, paddingHorizontal: HALO_RADIUS },
  day: { flex: 1 },
  today: { fontFamily: FONTS.extraBold },
});
