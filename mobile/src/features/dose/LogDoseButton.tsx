import { summarizeDoses } from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, type ButtonProps } from '@/design';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/services';

import { useDoseSubmission } from './log/useDoseSubmission';
import { readDoseHistory, useDoseState } from './queries';

/** Logs the current amount, now, at the next site. Opens the form instead when the member has a choice to make. */
export function LogDoseButton(buttonProps: Pick<ButtonProps, 'style' | 'isCompact'>): ReactNode {
  const { db } = useStore();
  const { locale } = useServices();
  const state = useDoseState();
  const isTablet = state?.summary.medication.route === 'tablet';
  const { submitDose, questionSheet } = useDoseSubmission();

  async function logDose(): Promise<void> {
    const { nowMs, timeZone } = getCurrentMoment(locale);
    const history = state?.history ?? (await readDoseHistory(db));
    const summary = summarizeDoses(history, nowMs, timeZone);
    if (!summary?.nextDose || summary.differingStep) router.push('/dose/log');
    else await submitDose({ id: randomUUID(), takenAtMs: nowMs, source: 'app' });
  }

  return (
    <>
      <Button
        label="Log dose"
        icon={isTablet ? Pill : Syringe}
        onPress={logDose}
        {...buttonProps}
      />
      {questionSheet}
    </>
  );
}
