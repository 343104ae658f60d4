import { formatDose, getDoseNoun, SITE_LABELS } from '@evenweek/domain';
import { useState, type ReactNode } from 'react';

import { useStore, type Store } from '@/db/store';
import { hideToast, showToast, type ToastAction } from '@/design';
import { showUndoToast } from '@/features/undo/undo';
import { useServices } from '@/services/services';

import { moveShotDay, openDose } from '../doseActions';
import { recordDose, type DoseQuestion, type DoseRequest, type SavedDose } from '../recordDose';
import { DoseQuestionSheet } from './DoseQuestionSheet';

interface DoseSubmission {
  submitDose: (request: DoseRequest) => Promise<void>;
  /** Render this beside the control that submits. */
  questionSheet: ReactNode;
}

function showSavedToast(
  store: Store,
  { dose, medication, undoWrites, canMoveShotDay }: SavedDose,
  isEdit: boolean,
): void {
  const actions: ToastAction[] = [];
  if (canMoveShotDay)
    actions.push({
      label: `Move ${getDoseNoun(medication.route)} day`,
      onPress: () => moveShotDay(store, medication, dose),
    });
  if (!isEdit) actions.push({ label: 'Edit', onPress: () => openDose(dose.id) });
  const site = dose.site ? ` · ${SITE_LABELS[dose.site]}` : '';
  showUndoToast(
    store,
    undoWrites,
    isEdit ? 'Dose updated' : `${formatDose(dose.doseMg)} logged${site}`,
    actions,
  );
}

/** Records a dose from the app, and asks the member whatever `recordDose` cannot decide. */
export function useDoseSubmission(onSaved?: () => void): DoseSubmission {
  const store = useStore();
  const { locale } = useServices();
  const [pending, setPending] = useState<{ request: DoseRequest; question: DoseQuestion } | null>(
    null,
  );

  async function submitDose(request: DoseRequest): Promise<void> {
    const result = await recordDose(
      store,
      { ...request, canAskScheduledDate: true },
      locale.getTimeZone(),
    );
    const isQuestion = result.status === 'duplicate' || result.status === 'ambiguous';
    // The previous log's toast would cover the question.
    if (isQuestion) hideToast();
    setPending(isQuestion ? { request, question: result } : null);
    if (result.status === 'noMedication')
      showToast({ message: 'Add your medicine before you log a dose.' });
    if (result.status !== 'saved') return;
    showSavedToast(store, result, request.isEdit ?? false);
    onSaved?.();
  }

  const questionSheet = (
    <DoseQuestionSheet
      question={pending?.question ?? null}
      onAnswer={async (answer) => {
        if (pending) await submitDose({ ...pending.request, ...answer });
      }}
      onClose={() => setPending(null)}
    />
  );
  return { submitDose, questionSheet };
}
