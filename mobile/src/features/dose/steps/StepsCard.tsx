import { buildTitrationTimeline, clamp, formatDose } from '@evenweek/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  TouchableCard,
} from '@/design';
import { useToday } from '@/services/clock';

import { filterByMedication, type DoseState } from '../queries';
import { formatStepDate, STEPS_EXPLANATION } from './stepText';

const VISIBLE_STEP_COUNT = 3;
/** At the default text size. Larger text wraps the steps. */
const MIN_STEP_WIDTH = 76;
const TITLE = 'Your prescriber’s steps';

/** The current step between its neighbours. It opens the full timeline. */
export function StepsCard({ history, summary }: DoseState): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const timeline = buildTitrationTimeline(
    filterByMedication(history.titrationSteps, summary.medication.id),
    today,
  );
  const currentIndex = timeline.findIndex(({ state }) => state === 'current');
  const firstIndex = clamp(currentIndex - 1, 0, Math.max(0, timeline.length - VISIBLE_STEP_COUNT));
  const visibleSteps = timeline.slice(firstIndex, firstIndex + VISIBLE_STEP_COUNT);
  const stepLabels = visibleSteps.map(
    (entry) => `${formatDose(entry.step.doseMg)}, ${formatStepDate(entry, today)}`,
  );
  return (
    <TouchableCard
      accessibilityLabel={[TITLE, ...stepLabels].join('. ')}
      onPress={() => router.push('/dose/steps')}
    >
      <Row>
        <Column isFlexible>
          <Text variant="cardTitle">{TITLE}</Text>
        </Column>
        {timeline.length > VISIBLE_STEP_COUNT && (
          <Text variant="caption" color="textMuted">
            All {timeline.length}
          </Text>
        )}
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Row>
      {timeline.length === 0 ? (
        <Text variant="caption" color="textMuted">
          {STEPS_EXPLANATION}
        </Text>
      ) : (
        <Row gap="xs" isWrapping style={styles.steps}>
          {visibleSteps.map((entry) => (
            <Column
              key={entry.step.id}
              style={[styles.step, { flexBasis: MIN_STEP_WIDTH * fontScale }]}
            >
              <View style={styles.track}>
                <View style={[styles.fill, { width: `${entry.progress * 100}%` }]} />
              </View>
              <Text variant="bodyStrong" color={entry.state === 'current' ? 'primary' : 'text'}>
                {formatDose(entry.step.doseMg)}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatStepDate(entry, today)}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { alignItems: 'flex-start', marginTop: -SPACING.sm },
  step: { flexGrow: 1, paddingTop: SPACING.sm },
  track: {
    height: 6,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
