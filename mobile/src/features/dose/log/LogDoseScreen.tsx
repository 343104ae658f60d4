import { router, useLocalSearchParams } from 'expo-router';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/design';

import { DoseStateScreen } from '../DoseStateScreen';
import type { DoseState } from '../queries';
import { DoseForm } from './DoseForm';

function LogDoseContent(state: DoseState): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const storedDose = state.history.doses.find((dose) => dose.id === id);
  // Keeps the form on screen while it closes after a deletion.
  const [openedDose] = useState(storedDose);
  const editedDose = storedDose ?? openedDose ?? null;
  if (editedDose || !id) return <DoseForm {...state} editedDose={editedDose} />;
  return (
    <Screen title="Edit dose">
      <EmptyState
        icon={Syringe}
        title="This dose is no longer here"
        message="It may have been deleted on another device."
      >
        <Button label="See your history" onPress={() => router.replace('/dose/history')} />
      </EmptyState>
    </Screen>
  );
}

export function LogDoseScreen(): ReactNode {
  return <DoseStateScreen title="Log dose" content={LogDoseContent} />;
}
