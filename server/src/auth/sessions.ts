import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@evenweek/domain';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { definePreparedStatement } from '../db/preparedStatement';
import { sessions, users } from '../db/tables/accounts';
import type { CoreDependencies } from '../dependencies';
import { createAccountDeletedError, MEMBER_COLUMNS, memberSchema, type Member } from './members';
import { ApiError } from '../http/errors';
import { hashSecret } from '../http/hashSecret';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

export const sessionSchema = z
  .object({ token: z.string(), account: memberSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export async function createSession(
  { database, getNowMs }: CoreDependencies,
  member: Member,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({
    tokenHash: hashSecret(token),
    userId: member.id,
    expiresAtMs: getNowMs() + SESSION_LIFETIME_MS,
  });
  return { token, account: member };
}

export async function deleteSession({ database }: CoreDependencies, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
}

const getSessionStatement = definePreparedStatement((database) =>
  database
    .select({ expiresAtMs: sessions.expiresAtMs, member: MEMBER_COLUMNS })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('read_session'),
);

/** Returns the member of `token`, or throws 401 with the code `unauthenticated` or `account_deleted`. */
export async function authenticateToken(
  { database, getNowMs }: CoreDependencies,
  token: string,
): Promise<Member> {
  const tokenHash = hashSecret(token);
  const [session] = await getSessionStatement(database).execute({ tokenHash });
  const nowMs = getNowMs();
  if (session && !session.member) throw createAccountDeletedError();
  if (!session?.member || session.expiresAtMs <= nowMs)
    throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, unknown or expired');
  // A session in use is extended, at most once in half its lifetime.
  if (session.expiresAtMs - nowMs < SESSION_LIFETIME_MS / 2) {
    await database
      .update(sessions)
      .set({ expiresAtMs: nowMs + SESSION_LIFETIME_MS })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session.member;
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** Requires a session on every route of the plugin `app`, and sets `request.member`. */
export function requireMember(app: FastifyInstance): void {
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
  app.addHook('onRequest', async (request) => {
    request.member = await authenticateToken(app.dependencies, getBearerToken(request));
  });
}
