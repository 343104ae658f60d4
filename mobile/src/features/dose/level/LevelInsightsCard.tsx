import {
  addDaysToDate,
  buildLevelModel,
  findLevelLowPoint,
  findNauseaWindow,
  getIntervalDays,
  getLevelPhase,
  type LevelPhase,
} from '@evenweek/domain';
import Activity from 'lucide-react-native/icons/activity';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { Card, Column, ListRow, Text, type IconComponent } from '@/design';
import { useNowMs, useTimeZone, useToday } from '@/services/clock';

import { filterByMedication, type DoseState } from '../queries';
import { describeLowPoint, describeNausea, PHASE_TEXT } from './levelText';
import { useChartLogs } from './queries';

const PATTERN_DAY_COUNT = 91;
const PHASE_ICONS: Record<LevelPhase, IconComponent> = {
  building: TrendingUp,
  steady: Repeat,
  settling: TrendingDown,
  fading: TrendingDown,
};

export function LevelInsightsCard({ history, summary }: DoseState): ReactNode {
  const today = useToday();
  const { medication } = summary;
  const model = buildLevelModel(history, useNowMs(), useTimeZone());
  const { symptoms } = useChartLogs(addDaysToDate(today, -PATTERN_DAY_COUNT), today);
  const phase = getLevelPhase(model, summary);
  if (!phase) return null;
  // The projection omits an overdue dose, and a low point based on that would read as advice to skip it.
  const hasLowPoint = phase !== 'fading' && summary.nextDose?.state !== 'overdue';
  const lowPoint = hasLowPoint ? findLevelLowPoint(model) : null;
  const nausea = findNauseaWindow(
    filterByMedication(history.doses, medication.id),
    symptoms,
    getIntervalDays(medication),
  );
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        What your curve shows
      </Text>
      <Column>
        <ListRow icon={PHASE_ICONS[phase]} {...PHASE_TEXT[phase]} />
        {lowPoint && (
          <ListRow icon={ArrowDownToLine} {...describeLowPoint(lowPoint, medication, today)} />
        )}
        {nausea && (
          <ListRow icon={Activity} tone="gentle" {...describeNausea(nausea, medication.route)} />
        )}
      </Column>
    </Card>
  );
}
