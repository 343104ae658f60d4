import type { MealLog } from '@evenweek/domain';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';

import { useLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { Button, EmptyState, navigateBack, Screen, useDiscardGuard } from '@/design';

import { deleteMeal } from './deleteMeal';
import { createReview, listLoggedItems, type MealDraft } from './mealDraft';
import { getLocalPhotoValue } from './photos/localPhotos';
import { useMealLog } from './queries';
import { ReviewScreen } from './review/ReviewScreen';

function createDraft(mealLog: MealLog, hasLocalPhoto: boolean): MealDraft {
  const { id, photoUrl } = mealLog;
  const review = createReview({ ...mealLog, items: listLoggedItems(mealLog) }, null);
  return { id, description: '', hasPhoto: hasLocalPhoto || photoUrl !== null, photoUrl, review };
}

function MealEditor({
  mealLog,
  hasLocalPhoto,
}: {
  mealLog: MealLog;
  hasLocalPhoto: boolean;
}): ReactNode {
  const store = useStore();
  const [initialDraft] = useState(() => createDraft(mealLog, hasLocalPhoto));
  const [draft, setDraft] = useState(initialDraft);
  const { discardSheet, closeScreen } = useDiscardGuard(draft !== initialDraft);
  if (!draft.review) return null;

  function closeAndDelete(): Promise<void> {
    closeScreen();
    return deleteMeal(store, mealLog.id);
  }

  return (
    <ReviewScreen
      draft={draft}
      review={draft.review}
      updateDraft={(changes) => setDraft({ ...draft, ...changes })}
      loggedMeal={mealLog}
      onSaved={closeScreen}
    >
      <Button label="Delete meal" icon={Trash} variant="dangerSoft" onPress={closeAndDelete} />
      {discardSheet}
    </ReviewScreen>
  );
}

export function EditMealScreen({ mealLogId }: { mealLogId: string }): ReactNode {
  const mealLog = useMealLog(mealLogId);
  const localPhoto = useLocalValue(getLocalPhotoValue(mealLogId));
  if (mealLog === undefined || localPhoto === undefined) return null;
  if (mealLog) return <MealEditor mealLog={mealLog} hasLocalPhoto={localPhoto !== null} />;
  return (
    <Screen title="Edit meal">
      <EmptyState
        icon={Utensils}
        title="This meal was deleted"
        message="It’s no longer in your diary."
      >
        <Button label="Go back" variant="soft" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
