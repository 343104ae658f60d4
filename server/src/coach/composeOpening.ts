import {
  createAskActions,
  createProteinNudge,
  getLocalTime,
  getProteinNudgeId,
  listQuickPrompts,
} from '@evenweek/domain';

import { toComposedReply, type ComposedReply } from './composeReply';
import { readCoachContext } from './readCoachContext';
import { CONVERSATION_TEXT } from '../../content/coach/conversation';
import type { Member } from '../auth/members';
import type { CoreDependencies } from '../dependencies';
import { readRevisions } from '../sync/storeChanges';

/** Composes the first words of a call: the protein nudge if it is due and today has had none, or a greeting. */
export async function composeOpening(
  dependencies: CoreDependencies,
  member: Pick<Member, 'id'>,
): Promise<ComposedReply> {
  const { snapshot, nowMs, timeZone } = await readCoachContext(dependencies, member.id);
  const nudge = createProteinNudge(snapshot);
  if (nudge) {
    const revisions = await readRevisions(dependencies.database, member.id, [
      getProteinNudgeId(snapshot.today),
    ]);
    if (revisions.size === 0) return toComposedReply(nudge);
  }
  return toComposedReply({
    text: CONVERSATION_TEXT.greeting,
    replyType: 'answer',
    topicId: 'greeting',
    sources: [],
    actions: createAskActions(listQuickPrompts(snapshot, getLocalTime(nowMs, timeZone))),
  });
}
