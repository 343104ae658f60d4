import { randomUUID } from 'node:crypto';

import type { FastifyBaseLogger } from 'fastify';

import type { CallCoach } from './turns/callCoach';
import type { Member } from '../auth/members';
import { composeOpening } from '../coach/composeOpening';
import { composeReply } from '../coach/composeReply';
import { storeTurn } from '../coach/storeTurn';
import type { ServerDependencies } from '../dependencies';
import { redactError } from '../http/errors';

export function createCallCoach(
  dependencies: ServerDependencies,
  member: Member,
  log: FastifyBaseLogger,
): CallCoach {
  return {
    composeOpening: () => composeOpening(dependencies, member),
    composeReply: (question, signal) =>
      composeReply(dependencies, {
        member,
        ...question,
        channel: 'voice',
        signal,
        onModelError: (error) => log.warn(redactError(error), 'The model server failed'),
      }),
    async storeTurn({ questionText, reply, playedText, isInterrupted }) {
      const { replyType, topicId, sources, actions } = reply;
      await storeTurn(dependencies, member.id, {
        channel: 'voice',
        question: questionText === null ? null : { id: randomUUID(), text: questionText },
        reply: { text: playedText, replyType, topicId, sources, actions, isInterrupted },
      });
    },
  };
}
