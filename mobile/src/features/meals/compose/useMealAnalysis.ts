import { useMutation } from '@tanstack/react-query';

import { ApiError, isConnectionError, useApi, type Schemas } from '@/api/client';
import { useStore } from '@/db/store';
import { showUnexpectedError } from '@/design';
import { useServices } from '@/services/services';

import type { MealProblem } from './ProblemNotice';
import type { MealDraft, ReviewInput, UpdateDraft } from '../mealDraft';
import { uploadLocalPhoto } from '../photos/photoUploads';

/** Longer than the server waits for the vision model. */
const PHOTO_ANALYSIS_TIMEOUT_MS = 60_000;

const PROBLEMS_BY_ERROR_CODE: Record<string, MealProblem> = {
  photo_analysis_failed: 'photoNotAnalysed',
  photo_analysis_unavailable: 'photoNotAnalysed',
  photo_quota_exceeded: 'photoNotAnalysed',
  premium_required: 'photoNotAnalysed',
  invalid_image: 'photoUnreadable',
  rate_limited: 'tooManyRequests',
};

type AnalysisSource = 'text' | 'photo';

interface AnalysisRequest {
  source: AnalysisSource;
  draft: MealDraft;
}

interface MealAnalysisOptions {
  updateDraft: UpdateDraft;
  onResult: (input: ReviewInput) => void;
  onProblem: (problem: MealProblem | null) => void;
}

interface MealAnalysis {
  analyzeDraft: (request: AnalysisRequest) => void;
  /** Null while no analysis is running. */
  pendingSource: AnalysisSource | null;
  /** Ignores the result of the running analysis. */
  cancelAnalysis: () => void;
}

function getProblem(error: ApiError): MealProblem {
  return (
    PROBLEMS_BY_ERROR_CODE[error.code] ?? (isConnectionError(error) ? 'needsConnection' : 'refused')
  );
}

export function useMealAnalysis({
  updateDraft,
  onResult,
  onProblem,
}: MealAnalysisOptions): MealAnalysis {
  const api = useApi();
  const store = useStore();
  const { photos } = useServices();

  async function requestAnalysis({
    source,
    draft,
  }: AnalysisRequest): Promise<Schemas['MealAnalysis'] & { photoUrl: string | null }> {
    if (source === 'text')
      return {
        ...(await api.post('/analyze/text', { text: draft.description })),
        photoUrl: draft.photoUrl,
      };
    const url = await uploadLocalPhoto({ store, api, photos }, draft.id);
    return {
      ...(await api.post('/analyze/photo', { url }, { timeout: PHOTO_ANALYSIS_TIMEOUT_MS })),
      photoUrl: url,
    };
  }

  const { mutate, reset, isPending, variables } = useMutation({ mutationFn: requestAnalysis });

  function analyzeDraft(request: AnalysisRequest): void {
    onProblem(null);
    // Callbacks given here, unlike those of useMutation, do not run after a reset or an unmount.
    mutate(request, {
      onSuccess({ items, unmatchedPhrases, photoUrl }) {
        updateDraft({ photoUrl });
        if (items.length === 0) onProblem('unidentified');
        else onResult({ source: request.source, items, unmatchedPhrases });
      },
      onError: (error) =>
        error instanceof ApiError ? onProblem(getProblem(error)) : showUnexpectedError(error),
    });
  }

  return {
    analyzeDraft,
    pendingSource: isPending ? variables.source : null,
    cancelAnalysis: reset,
  };
}
