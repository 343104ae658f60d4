import type { ExternalDose } from '@evenweek/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, EmptyState, navigateBack, Screen, showToast, showUnexpectedError } from '@/design';
import { DoseStateScreen } from '@/features/dose/DoseStateScreen';
import type { DoseState } from '@/features/dose/queries';

import { ExternalDoseForm } from './ExternalDoseForm';
import { addPendingDose, settleExternalDose, usePendingDoses } from './pendingDoses';

const TITLE = 'Confirm dose';

function PendingDoseForm(state: DoseState): ReactNode {
  const store = useStore();
  const pendingDoses = usePendingDoses();
  const dose = pendingDoses?.[0];

  async function closeDose({ id }: ExternalDose): Promise<void> {
    navigateBack();
    await settleExternalDose(store, id);
  }

  async function discardDose(discardedDose: ExternalDose): Promise<void> {
    await closeDose(discardedDose);
    showToast({
      message: 'Dose not logged',
      actions: [{ label: 'Undo', onPress: () => addPendingDose(store, discardedDose) }],
    });
  }

  if (dose) {
    return (
      <ExternalDoseForm
        key={dose.id}
        {...state}
        title={TITLE}
        dose={dose}
        onLogged={() => void closeDose(dose).catch(showUnexpectedError)}
        onDiscard={() => discardDose(dose)}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      {pendingDoses && (
        <EmptyState
          icon={CircleCheck}
          title="Nothing to confirm"
          message="Every dose from your widget, watch and assistant is up to date."
        >
          <Button label="Done" variant="soft" onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function ConfirmDoseScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={PendingDoseForm} />;
}
