import { findDoseDoubt, formatDose, SITE_LABELS, type ExternalDose } from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStore } from '@/db/store';
import {
  Button,
  Icon,
  navigateBack,
  Notice,
  playHaptic,
  RADIUS,
  Screen,
  showToast,
  SIZE,
  SPACING,
  Text,
  useTheme,
} from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import { DoseStateScreen } from '@/features/dose/DoseStateScreen';
import type { DoseState } from '@/features/dose/queries';
import { getCurrentMoment, useNowMs, useTimeZone, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { describeDoubt } from './externalDoseText';
import { showLoggedDoseToast } from './showLoggedDoseToast';
import { submitExternalDose } from './submitExternalDose';

const TITLE = 'Log this dose?';

function AssistantDosePrompt({ history, summary }: DoseState): ReactNode {
  const { colors } = useTheme();
  const { locale } = useServices();
  const store = useStore();
  const accountId = useAccount().id;
  const today = useToday();
  const timeZone = useTimeZone();
  const { medication, currentDoseMg, nextSite } = summary;
  const offer = { accountId, medicationId: medication.id, doseMg: currentDoseMg };
  const doubt = findDoseDoubt({ ...offer, takenAtMs: useNowMs() }, history, timeZone);
  const amount = formatDose(currentDoseMg);

  async function submitDose(): Promise<void> {
    const takenAtMs = getCurrentMoment(locale).nowMs;
    const dose: ExternalDose = { ...offer, id: randomUUID(), takenAtMs, source: 'voice' };
    const outcome = await submitExternalDose({ store, accountId, timeZone }, dose);
    if (outcome === 'pending') return router.replace('/confirm-dose');
    navigateBack();
    if (outcome !== 'logged') return showToast({ message: 'We already have this dose.' });
    playHaptic('logged');
    showLoggedDoseToast(dose);
  }

  const footer = (
    <>
      <Button label={doubt ? 'Review dose' : `Log ${amount}`} onPress={submitDose} />
      <Button label="Cancel" variant="soft" onPress={navigateBack} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.doseCard}>
        <Icon icon={Mic} color="onHeroMuted" size={SIZE.iconLarge} />
        <Text variant="cardTitle" color="onHero" isCentered>
          {medication.name}
        </Text>
        <Text variant="figure" color="onHero" isCentered>
          {amount}
        </Text>
        <Text color="onHeroMuted" isCentered>
          {nextSite ? `Now · ${SITE_LABELS[nextSite]}` : 'Now'}
        </Text>
      </LinearGradient>
      {doubt && <Notice tone="full" message={describeDoubt(offer, doubt, today)} />}
    </Screen>
  );
}

/** The Android assistant opens this by a link. Any app or page can do that, so it reads no parameter and always asks. */
export function AssistantDoseScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={AssistantDosePrompt} />;
}

const styles = StyleSheet.create({
  doseCard: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
    borderRadius: RADIUS.lg,
  },
});
