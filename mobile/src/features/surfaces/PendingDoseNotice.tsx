import { findDoseDoubt, type ExternalDose } from '@evenweek/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Button, hideToast, Notice } from '@/design';
import { useDoseHistory } from '@/features/dose/queries';
import { useTimeZone, useToday } from '@/services/clock';

import { describeDoubt, describeTapMoment, describeTapSource } from './externalDoseText';
import { usePendingDoses } from './pendingDoses';

function openConfirmation(): void {
  // The toast of the previous dose would cover the form's buttons.
  hideToast();
  router.push('/confirm-dose');
}

function DoseNotice({ dose }: { dose: ExternalDose }): ReactNode {
  const history = useDoseHistory();
  const today = useToday();
  const timeZone = useTimeZone();
  const doubt = history && findDoseDoubt(dose, history, timeZone);
  const origin = `${describeTapSource(dose)}, ${describeTapMoment(dose, today, timeZone)}.`;
  return (
    <Notice
      icon={Clock}
      tone="full"
      title="A dose is waiting for you to confirm"
      message={doubt ? `${origin} ${describeDoubt(dose, doubt, today)}` : origin}
    >
      <Button label="Review dose" isCompact onPress={openConfirmation} />
    </Notice>
  );
}

/** Shows the oldest tap that waits for confirmation, if there is one. */
export function PendingDoseNotice(): ReactNode {
  const dose = usePendingDoses()?.[0];
  return dose ? <DoseNotice dose={dose} /> : null;
}
