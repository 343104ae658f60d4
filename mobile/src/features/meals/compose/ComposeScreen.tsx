import {
  formatRelativeDate,
  getInstantMs,
  MAX_MESSAGE_LENGTH,
  formatNumber,
} from '@evenweek/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';

import { useCapabilities } from '@/api/useCapabilities';
import { writeLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { Button, Card, navigateBack, Notice, Screen, Sheet, TextField } from '@/design';
import { PlanMealPicker } from '@/features/plan/PlanMealPicker';
import { useIsPremium } from '@/features/premium/useIsPremium';
import { getCurrentMoment, useToday } from '@/services/clock';
import type { PhotoSource } from '@/services/photos/types';
import { useServices } from '@/services/services';

import { MethodTiles, type EntryMethod } from './MethodTiles';
import { ProblemNotice, type MealProblem } from './ProblemNotice';
import { SavedMeals, type SavedMeal } from './SavedMeals';
import { useMealAnalysis } from './useMealAnalysis';
import { FoodSheet, type FoodRequest } from '../foods/FoodSheet';
import {
  createReview,
  type MealDraft,
  type MealTime,
  type ReviewInput,
  type UpdateDraft,
} from '../mealDraft';
import { deleteLocalPhoto, getLocalPhotoValue } from '../photos/localPhotos';
import { MealPhoto } from '../photos/MealPhoto';
import { recordMeal, showMealToast } from '../recordMeal';

interface ComposeScreenProps {
  draft: MealDraft;
  updateDraft: UpdateDraft;
  /** Set when the meal is for an earlier day. */
  mealTime: MealTime | null;
}

function findDescriptionError(description: string): string | undefined {
  if (description.trim() === '') return 'Type what you ate, such as “two eggs and toast”.';
  if (description.length > MAX_MESSAGE_LENGTH)
    return `Keep it under ${formatNumber(MAX_MESSAGE_LENGTH)} characters.`;
  return undefined;
}

function DescribePhotoNotice({ isLocked }: { isLocked: boolean }): ReactNode {
  const premiumNote = isLocked ? ' With Premium, the photo alone is enough.' : '';
  return (
    <Notice
      title="Add a few words"
      message={`Say what’s on the plate to get its protein and fibre. The photo stays with your meal.${premiumNote}`}
    >
      {isLocked && (
        <Button
          label="See Premium"
          icon={Sparkles}
          variant="outline"
          isCompact
          onPress={() => router.push('/paywall')}
        />
      )}
    </Notice>
  );
}

export function ComposeScreen({ draft, updateDraft, mealTime }: ComposeScreenProps): ReactNode {
  const store = useStore();
  const { photos, locale } = useServices();
  const today = useToday();
  const isPremium = useIsPremium();
  // Offline, the capabilities are unknown; an attempt then explains that it needs a connection.
  const hasVisionModel = useCapabilities()?.canAnalyzePhotos;
  const canAnalyzePhotos = isPremium && hasVisionModel !== false;
  const [problem, setProblem] = useState<MealProblem | null>(null);
  const [descriptionError, setDescriptionError] = useState<string>();
  const [foodRequest, setFoodRequest] = useState<FoodRequest | null>(null);
  const [isPlanOpen, setIsPlanOpen] = useState(false);

  function startReview(input: ReviewInput): void {
    updateDraft({ review: createReview(input, mealTime) });
  }

  const { analyzeDraft, pendingSource, cancelAnalysis } = useMealAnalysis({
    updateDraft,
    onResult: startReview,
    onProblem: setProblem,
  });
  const isPhotoOnly = draft.hasPhoto && draft.description.trim() === '';

  function analyzeDescription(): void {
    const error = findDescriptionError(draft.description);
    setDescriptionError(error);
    if (!error) analyzeDraft({ source: 'text', draft });
  }

  async function addPhoto(source: PhotoSource): Promise<void> {
    const result = await photos.pickPhoto(source);
    if (result.status === 'denied') setProblem('cameraDenied');
    if (result.status === 'failed') setProblem('photoUnreadable');
    if (result.status !== 'picked') return;
    cancelAnalysis();
    setProblem(null);
    await writeLocalValue(store, getLocalPhotoValue(draft.id), result.jpegBase64);
    updateDraft({ hasPhoto: true, photoUrl: null });
    if (canAnalyzePhotos && draft.description.trim() === '')
      analyzeDraft({ source: 'photo', draft });
  }

  function removePhoto(): Promise<void> {
    cancelAnalysis();
    setProblem(null);
    updateDraft({ hasPhoto: false, photoUrl: null });
    return deleteLocalPhoto(store, draft.id);
  }

  async function selectMethod(method: EntryMethod): Promise<void> {
    if (method === 'search') setFoodRequest({ method });
    else if (method === 'manual') setFoodRequest({ method, initialItem: {} });
    else if (method === 'plan') setIsPlanOpen(true);
    else await addPhoto(method);
  }

  async function logSavedMeal({ title, source, mealId, items }: SavedMeal): Promise<void> {
    const { nowMs, timeZone } = getCurrentMoment(locale);
    const eatenAtMs = mealTime ? getInstantMs(mealTime.date, mealTime.time, timeZone) : nowMs;
    const recordedMeal = await recordMeal(
      store,
      { title, source, mealId, items: [...items], eatenAtMs },
      timeZone,
    );
    navigateBack();
    showMealToast(store, recordedMeal);
  }

  const primaryAction =
    isPhotoOnly && canAnalyzePhotos ? (
      <Button
        label={pendingSource ? 'Looking at your plate…' : 'Analyse photo'}
        isLoading={pendingSource !== null}
        onPress={() => analyzeDraft({ source: 'photo', draft })}
      />
    ) : (
      <Button
        label="Find foods"
        isLoading={pendingSource === 'text'}
        onPress={analyzeDescription}
      />
    );

  return (
    <Screen
      title="Log meal"
      headerRight={
        <Button
          label="Diary"
          icon={BookOpen}
          variant="soft"
          isCompact
          onPress={() => router.dismissTo('/meal/diary')}
        />
      }
      footer={primaryAction}
    >
      {problem && <ProblemNotice problem={problem} />}
      {draft.hasPhoto && (
        <MealPhoto mealLogId={draft.id} photoUrl={draft.photoUrl} onRemove={removePhoto} />
      )}
      {draft.hasPhoto && !canAnalyzePhotos && !problem && (
        <DescribePhotoNotice isLocked={hasVisionModel === true} />
      )}
      <Card>
        <TextField
          label={
            mealTime
              ? `What did you eat (${formatRelativeDate(mealTime.date, today)})?`
              : 'What did you eat?'
          }
          placeholder="Two eggs and toast…"
          multiline
          autoFocus={!draft.hasPhoto}
          submitBehavior="blurAndSubmit"
          enterKeyHint="go"
          value={draft.description}
          error={descriptionError}
          onChangeText={(description) => {
            setDescriptionError(undefined);
            updateDraft({ description });
          }}
          onSubmitEditing={analyzeDescription}
        />
        <MethodTiles onSelect={selectMethod} />
      </Card>
      <SavedMeals onOpen={startReview} onLog={logSavedMeal} />
      <FoodSheet
        request={foodRequest}
        onRequestChange={setFoodRequest}
        onPick={(item) => startReview({ source: 'manual', items: [item] })}
      />
      <Sheet isOpen={isPlanOpen} title="From today’s plan" onClose={() => setIsPlanOpen(false)}>
        <PlanMealPicker onPick={(meal) => startReview({ ...meal, source: 'plan' })} />
      </Sheet>
    </Screen>
  );
}
