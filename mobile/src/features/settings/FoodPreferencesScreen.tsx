import { createSave, type Preferences } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, Column, Screen, Skeleton, useDiscardGuard } from '@/design';
import { useParsedForm } from '@/features/forms/useParsedForm';
import { AvoidanceFields, TasteFields } from '@/features/profile/FoodFields';
import { convertPreferencesToValues, parseFoodPreferences } from '@/features/profile/foodForm';
import { usePreferences } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';

const TITLE = 'Food preferences';

function FoodPreferencesForm({ preferences }: { preferences: Preferences }): ReactNode {
  const store = useStore();
  const form = useParsedForm(convertPreferencesToValues(preferences), parseFoodPreferences);
  const { discardSheet, closeScreen } = useDiscardGuard(form.isDirty);

  function savePreferences(): Promise<unknown> {
    return form.submit(async (parsedPreferences) => {
      await writeWithUndo(
        store,
        [createSave('preferences', { id: 'preferences', ...parsedPreferences })],
        'Saved. Your meal plan follows.',
      );
      closeScreen();
    });
  }

  return (
    <Screen title={TITLE} footer={<Button label="Save" onPress={savePreferences} />}>
      <Column gap="xl">
        <TasteFields form={form} />
        <AvoidanceFields form={form} />
      </Column>
      {discardSheet}
    </Screen>
  );
}

export function FoodPreferencesScreen(): ReactNode {
  const preferences = usePreferences();
  if (preferences) return <FoodPreferencesForm preferences={preferences} />;
  return (
    <Screen title={TITLE}>
      <Skeleton height={420} />
    </Screen>
  );
}
