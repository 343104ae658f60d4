import type { ExternalDose } from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { navigateBack } from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import { DoseStateScreen } from '@/features/dose/DoseStateScreen';
import type { DoseState } from '@/features/dose/queries';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/services';

import { ExternalDoseForm } from './ExternalDoseForm';

const TITLE = 'Log this dose?';

function AssistantDoseForm({ history, summary }: DoseState): ReactNode {
  const { locale } = useServices();
  const account = useAccount();
  const [dose] = useState<ExternalDose>(() => ({
    id: randomUUID(),
    accountId: account.id,
    takenAtMs: getCurrentMoment(locale).nowMs,
    source: 'voice',
    medicationId: summary.medication.id,
    doseMg: summary.currentDoseMg,
  }));
  return (
    <ExternalDoseForm
      title={TITLE}
      dose={dose}
      history={history}
      summary={summary}
      discardLabel="Cancel"
      onLogged={navigateBack}
      onDiscard={navigateBack}
    />
  );
}

/** The Android assistant opens this by a link. Any app or page can do that, so it reads no parameter and always asks. */
export function AssistantDoseScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={AssistantDoseForm} />;
}
