import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { DiscardSheet } from './components/DiscardSheet';
import { navigateBack } from './components/Screen';

interface DiscardGuard {
  /** Render this in the screen. */
  discardSheet: ReactNode;
  /** Goes back without asking. Call it after a save. */
  closeScreen: () => void;
}

/** Asks before the current screen is closed while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function closeScreen(): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigateBack();
  }

  function discardInput(): void {
    if (blockedAction) navigation.dispatch(blockedAction);
    setBlockedAction(null);
  }

  const discardSheet = (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard your changes?"
      onConfirm={discardInput}
    />
  );
  return { discardSheet, closeScreen };
}
