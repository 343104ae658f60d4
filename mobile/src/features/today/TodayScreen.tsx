import { formatLocalDate } from '@evenweek/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Card,
  Column,
  createThemedStyles,
  IconButton,
  LightStatusBar,
  Row,
  SPACING,
  Text,
  useTheme,
} from '@/design';
import { PendingDeletionNotice } from '@/features/deletion/PendingDeletionNotice';
import { DoseHero } from '@/features/dose/DoseHero';
import { LogDoseButton } from '@/features/dose/LogDoseButton';
import { TodayMeals } from '@/features/plan/TodayMeals';
import { ReminderOffer } from '@/features/reminders/ReminderOffer';
import { TabletTimingNotice } from '@/features/reminders/TabletTimingNotice';
import { PendingDoseNotice } from '@/features/surfaces/PendingDoseNotice';
import { SymptomChips } from '@/features/symptoms/SymptomChips';
import { SyncStatus } from '@/features/syncStatus/SyncStatus';
import { WaterButton } from '@/features/water/WaterButton';
import { useToday } from '@/services/clock';

import { DayLog } from './DayLog';
import { IntakeRings } from './IntakeRings';

const HERO_FADE_HEIGHT = 240;

function Hero(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.hero}>
      <Text role="heading" variant="caption" color="onHero" style={styles.date}>
        {formatLocalDate(today, 'EEEE d MMMM')}
      </Text>
      <DoseHero />
      <IconButton
        icon={Settings}
        variant="heroSoft"
        accessibilityLabel="Settings"
        onPress={() => router.push('/settings')}
        style={styles.settingsButton}
      />
    </LinearGradient>
  );
}

export function TodayScreen(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <ScrollView>
        <View style={styles.overscrollBackdrop} />
        <Hero />
        <Column gap="md" style={styles.content}>
          <LinearGradient colors={[colors.heroEnd, colors.background]} style={styles.heroFade} />
          <Card>
            <IntakeRings />
            <Row isWrapping>
              <LogDoseButton style={styles.action} />
              <WaterButton style={styles.action} />
            </Row>
          </Card>
          <PendingDeletionNotice />
          <PendingDoseNotice />
          <TabletTimingNotice />
          <SymptomChips />
          <TodayMeals />
          <ReminderOffer />
          <DayLog />
          <SyncStatus />
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackdrop: { backgroundColor: colors.heroStart },
  // iOS lets the content be pulled down past its top.
  overscrollBackdrop: {
    position: 'absolute',
    top: -1000,
    left: 0,
    right: 0,
    height: 1000,
    backgroundColor: colors.heroStart,
  },
  hero: { paddingHorizontal: 20, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  date: { paddingRight: SPACING.xxl + SPACING.lg },
  settingsButton: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
  heroFade: { position: 'absolute', top: 0, left: 0, right: 0, height: HERO_FADE_HEIGHT },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  action: { flexGrow: 1, flexBasis: 'auto', minWidth: '45%' },
}));
