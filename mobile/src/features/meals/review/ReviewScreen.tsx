import type { MealLog } from '@evenweek/domain';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, FieldError, playHaptic, Screen, Text } from '@/design';
import { getCurrentMoment, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { FavouriteButton } from './FavouriteButton';
import { FoodList } from './FoodList';
import { EatenShareCard, MealDetailsCard } from './MealDetailsCard';
import { MealImpactCard } from './MealImpactCard';
import { createMealInput, findSaveProblem, getReviewTitle, listEatenItems } from './resolveReview';
import type { MealDraft, MealReview, UpdateDraft } from '../mealDraft';
import { deleteLocalPhoto } from '../photos/localPhotos';
import { MealPhoto } from '../photos/MealPhoto';
import { recordMeal, showMealToast } from '../recordMeal';

interface ReviewScreenProps {
  draft: MealDraft;
  review: MealReview;
  updateDraft: UpdateDraft;
  /** The meal that is being edited, or null for a new one. */
  loggedMeal: MealLog | null;
  onSaved: () => unknown;
  onBack?: () => void;
  /** Shown below the meal. */
  children?: ReactNode;
}

export function ReviewScreen({
  draft,
  review,
  updateDraft,
  loggedMeal,
  onSaved,
  onBack,
  children,
}: ReviewScreenProps): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const today = useToday();
  const [saveProblem, setSaveProblem] = useState<string | null>(null);
  const date = review.mealTime?.date ?? loggedMeal?.localDate ?? today;

  function updateReview(changes: Partial<MealReview>): void {
    setSaveProblem(null);
    updateDraft({ review: { ...review, ...changes, isEdited: true } });
  }

  async function saveMeal(): Promise<void> {
    const moment = getCurrentMoment(locale);
    const problem = findSaveProblem(review, moment);
    setSaveProblem(problem);
    if (problem) return playHaptic('refused');
    if (!draft.hasPhoto) await deleteLocalPhoto(store, draft.id);
    const recordedMeal = await recordMeal(
      store,
      createMealInput(draft, review, loggedMeal, moment),
      moment.timeZone,
    );
    await onSaved();
    showMealToast(store, recordedMeal);
  }

  return (
    <Screen
      title={loggedMeal ? 'Edit meal' : 'Your meal'}
      onBack={onBack}
      headerRight={<FavouriteButton review={review} />}
      footer={
        <>
          {saveProblem ? <FieldError message={saveProblem} /> : null}
          <Button label="Save" onPress={saveMeal} />
        </>
      }
    >
      {draft.hasPhoto && (
        <MealPhoto
          mealLogId={draft.id}
          photoUrl={draft.photoUrl}
          onRemove={() => updateDraft({ hasPhoto: false, photoUrl: null })}
        />
      )}
      <MealImpactCard
        mealLogId={draft.id}
        title={getReviewTitle(review)}
        date={date}
        items={listEatenItems(review)}
      />
      <FoodList review={review} onChange={updateReview} />
      <EatenShareCard review={review} onChange={updateReview} />
      <MealDetailsCard
        review={review}
        date={date}
        loggedAtMs={loggedMeal?.eatenAtMs}
        onChange={updateReview}
      />
      {children}
      <Text variant="caption" color="textMuted" isCentered>
        {review.source === 'photo'
          ? 'Foods and weights from a photo are rough estimates. Check them before you save.'
          : 'Figures are estimates. Food data comes from the USDA.'}
      </Text>
    </Screen>
  );
}
