import {
  DOUBLE_TAP_WINDOW_MS,
  EXTERNAL_DOSE_SOURCES,
  findDoseDoubt,
  type DoseLog,
  type ExternalDose,
} from '@evenweek/domain';

import { readLocalValue } from '@/db/localValues';
import { readRevisions } from '@/db/recordRows';
import type { Store } from '@/db/store';
import { readDoseHistory } from '@/features/dose/queries';
import { recordDose } from '@/features/dose/recordDose';

import { addPendingDose, EXTERNAL_DOSE_STATE, settleExternalDose } from './pendingDoses';

export interface MemberContext {
  store: Store;
  accountId: string;
  timeZone: string;
}

export type ExternalDoseOutcome = 'logged' | 'pending' | 'alreadyHandled' | 'otherAccount';

function isDoubleTap(
  dose: ExternalDose,
  { source, takenAtMs }: Pick<DoseLog, 'source' | 'takenAtMs'>,
): boolean {
  const isExternal = EXTERNAL_DOSE_SOURCES.some((externalSource) => externalSource === source);
  return isExternal && Math.abs(takenAtMs - dose.takenAtMs) < DOUBLE_TAP_WINDOW_MS;
}

async function handleDose(
  { store, accountId, timeZone }: MemberContext,
  dose: ExternalDose,
): Promise<ExternalDoseOutcome> {
  if (dose.accountId !== accountId) return 'otherAccount';
  const { pendingDoses, settledIds } = await readLocalValue(store.db, EXTERNAL_DOSE_STATE);
  const revisions = await readRevisions(store.db, [{ type: 'doseLog', id: dose.id }]);
  if (
    revisions.size > 0 ||
    settledIds.includes(dose.id) ||
    pendingDoses.some(({ id }) => id === dose.id)
  )
    return 'alreadyHandled';

  const history = await readDoseHistory(store.db);
  if ([...history.doses, ...pendingDoses].some((other) => isDoubleTap(dose, other))) {
    await settleExternalDose(store, dose.id);
    return 'alreadyHandled';
  }
  if (findDoseDoubt(dose, history, timeZone) === null) {
    const { status } = await recordDose(store, dose, timeZone);
    if (status === 'saved') return 'logged';
  }
  await addPendingDose(store, dose);
  return 'pending';
}

let lastSubmission: Promise<unknown> = Promise.resolve();

/**
 * The one path from a widget, watch, assistant or reminder to `recordDose`. It is idempotent, and a
 * duplicate or doubtful dose keeps its time and waits on Today for the member's answer.
 */
export function submitExternalDose(
  member: MemberContext,
  dose: ExternalDose,
): Promise<ExternalDoseOutcome> {
  // A watch's clock can be ahead of the phone's.
  const takenAtMs = Math.min(dose.takenAtMs, Date.now());
  // Submissions run one at a time, so that the second half of a double tap sees the first.
  const submission = Promise.allSettled([lastSubmission]).then(() =>
    handleDose(member, { ...dose, takenAtMs }),
  );
  lastSubmission = submission;
  return submission;
}
