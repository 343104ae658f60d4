import { buildLevelModel, formatCountdown, readCurrentLevel } from '@evenweek/domain';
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
  SIZE,
  SPACING,
  Text,
  Touchable,
} from '@/design';
import { useNowMs, useTimeZone, useToday } from '@/services/clock';

import { formatLastDose, formatMedicineLine } from './doseText';
import { WeekLevelLine } from './level/WeekLevelLine';
import { useDoseState, type DoseState } from './queries';

const LOADING_HEIGHT = 168;
const NARROW_SCREEN_WIDTH = 375;

function Headline({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <Text
      variant="title"
      color="onHero"
      maxFontSizeMultiplier={1.4}
      style={[styles.headline, isNarrow && styles.narrowHeadline]}
    >
      {text}
    </Text>
  );
}

function HeroContent({ history, summary }: DoseState): ReactNode {
  const styles = useStyles();
  const model = buildLevelModel(history, useNowMs(), useTimeZone());
  const level = readCurrentLevel(model);
  const countdown = formatCountdown(summary, useToday());
  const badge = formatLastDose(summary, history.medications);
  const medicineLine = formatMedicineLine(summary);
  const levelName =
    level?.medication.id === summary.medication.id ? 'level' : `${level?.medication.name} level`;
  const levelText = level
    ? `Estimated ${levelName} ${level.percent}%`
    : 'Log a dose to see your estimated level';

  return (
    <Touchable
      accessibilityLabel={[countdown, badge, medicineLine, levelText].join('. ')}
      accessibilityHint="Opens your dose and level chart"
      onPress={() => router.push('/dose')}
      pressedScale={0.99}
      style={styles.hero}
    >
      <Headline text={countdown} />
      <Row isWrapping>
        <View style={styles.badge}>
          <Text variant="captionStrong" color="onHeroInverse">
            {badge}
          </Text>
        </View>
        <Text variant="caption" color="onHero" style={styles.shrinking}>
          {medicineLine}
        </Text>
      </Row>
      <Column>
        <Row gap="xxs" style={level ? styles.levelLabel : styles.emptyLevel}>
          <Text variant={level ? 'label' : 'caption'} color="onHero" style={styles.shrinking}>
            {levelText}
          </Text>
          <Icon icon={ChevronRight} color="onHero" size={14} />
        </Row>
        {model.currentSeries && (
          <WeekLevelLine model={model} series={model.currentSeries} summary={summary} />
        )}
      </Column>
    </Touchable>
  );
}

/** The content of Today's hero. The headline leaves room on its right for one icon button. */
export function DoseHero(): ReactNode {
  const styles = useStyles();
  const state = useDoseState();
  if (state === undefined) return <View style={styles.loading} />;
  if (state) return <HeroContent {...state} />;
  return (
    <Touchable
      accessibilityLabel="Add your medicine"
      onPress={() => router.push('/dose/switch')}
      pressedScale={0.99}
      style={styles.hero}
    >
      <Headline text="Add your medicine" />
      <Text color="onHeroMuted">See your countdown and estimated level here.</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  loading: { height: LOADING_HEIGHT },
  hero: { gap: SPACING.sm },
  headline: { paddingRight: SIZE.touchTarget + SPACING.xs },
  narrowHeadline: { fontSize: 23, lineHeight: 30 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.md,
    backgroundColor: colors.onHero,
  },
  shrinking: { flexShrink: 1 },
  levelLabel: { justifyContent: 'flex-end', marginBottom: -SPACING.xs },
  emptyLevel: {
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.heroOverlay,
  },
}));
