import { useEffect, useState, type ReactNode } from 'react';

import { useLocalValue, writeLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { ConfirmSheet, navigateBack, showUnexpectedError, useBackButton } from '@/design';

import { ComposeScreen } from './compose/ComposeScreen';
import { createEmptyDraft, MEAL_DRAFT, type MealDraft, type MealTime } from './mealDraft';
import { ReviewScreen } from './review/ReviewScreen';

interface NewMealScreenProps {
  /** Set when the meal is for an earlier day. */
  mealTime: MealTime | null;
}

function DraftEditor({
  storedDraft,
  mealTime,
}: NewMealScreenProps & { storedDraft: MealDraft | null }): ReactNode {
  const store = useStore();
  const [draft, setDraft] = useState(() => storedDraft ?? createEmptyDraft());
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const { review } = draft;

  useEffect(() => {
    writeLocalValue(store, MEAL_DRAFT, draft).catch(showUnexpectedError);
  }, [store, draft]);

  function updateDraft(changes: Partial<MealDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function discardReview(): void {
    setIsConfirmingBack(false);
    updateDraft({ review: null });
  }

  function leaveReview(): void {
    // Figures that were typed by hand would be lost too.
    if (review?.isEdited || review?.source === 'manual') setIsConfirmingBack(true);
    else discardReview();
  }

  async function finishDraft(): Promise<void> {
    await writeLocalValue(store, MEAL_DRAFT, null);
    navigateBack();
  }

  useBackButton(review !== null, leaveReview);
  if (!review) return <ComposeScreen draft={draft} updateDraft={updateDraft} mealTime={mealTime} />;
  return (
    <ReviewScreen
      draft={draft}
      review={review}
      updateDraft={updateDraft}
      loggedMeal={null}
      onBack={leaveReview}
      onSaved={finishDraft}
    >
      <ConfirmSheet
        isOpen={isConfirmingBack}
        onClose={() => setIsConfirmingBack(false)}
        title="Discard these foods?"
        message="This meal hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardReview}
      />
    </ReviewScreen>
  );
}

export function NewMealScreen({ mealTime }: NewMealScreenProps): ReactNode {
  const storedDraft = useLocalValue(MEAL_DRAFT);
  return storedDraft === undefined ? null : (
    <DraftEditor storedDraft={storedDraft} mealTime={mealTime} />
  );
}
