import { randomBytes } from 'node:crypto';

import { MINUTE_MS } from '@evenweek/domain';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';

import { createInvalidTokenError } from './providerRequests';
import { signInNonces } from '../db/tables/oauth';
import type { CoreDependencies } from '../dependencies';
import { hashSecret } from '../http/hashSecret';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;
const INVALID_NONCE_MESSAGE = 'The nonce claim is unknown, expired or already used';

function matchLiveNonce(nonce: string, nowMs: number): SQL | undefined {
  return and(eq(signInNonces.nonceHash, hashSecret(nonce)), gt(signInNonces.expiresAtMs, nowMs));
}

export async function issueNonce({ database, getNowMs }: CoreDependencies): Promise<string> {
  const nonce = randomBytes(32).toString('hex');
  await database.delete(signInNonces).where(lte(signInNonces.expiresAtMs, getNowMs()));
  await database
    .insert(signInNonces)
    .values({ nonceHash: hashSecret(nonce), expiresAtMs: getNowMs() + NONCE_LIFETIME_MS });
  return nonce;
}

export async function assertNonceIsLive(
  { database, getNowMs }: CoreDependencies,
  nonce: string,
): Promise<void> {
  const rowCount = await database.$count(signInNonces, matchLiveNonce(nonce, getNowMs()));
  if (rowCount === 0) throw createInvalidTokenError(INVALID_NONCE_MESSAGE);
}

/** Deletes `nonce`. Of several concurrent calls, all but one throw 401. */
export async function consumeNonce(
  { database, getNowMs }: CoreDependencies,
  nonce: string,
): Promise<void> {
  const deletedRows = await database
    .delete(signInNonces)
    .where(matchLiveNonce(nonce, getNowMs()))
    .returning();
  if (deletedRows.length === 0) throw createInvalidTokenError(INVALID_NONCE_MESSAGE);
}
