import { randomInt } from 'node:crypto';

import { MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@evenweek/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { signInCodes } from '../db/tables/accounts';
import type { CoreDependencies } from '../dependencies';
import { hashSecret } from '../http/hashSecret';
import type { MailMessage } from '../mail/mailer';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`);
}

export function createSignInMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Evenweek code`,
    text: `Your Evenweek sign-in code is ${code}.\n\nIt works for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.\n`,
  };
}

/** Stores `code` for `email`, replacing any earlier code. */
export async function storeSignInCode(
  { database, getNowMs }: CoreDependencies,
  email: string,
  code: string,
): Promise<void> {
  const values = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAtMs: getNowMs() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await database
    .insert(signInCodes)
    .values({ emailHash: hashSecret(email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/** Counts an attempt, and returns whether `code` was valid. A valid code is deleted. */
export async function redeemSignInCode(
  { database, getNowMs }: CoreDependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.emailHash, hashSecret(email));
  const attempts = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAtMs, getNowMs()),
      ),
    )
    .returning();
  if (attempts.length === 0) return false;
  const redeemed = await database
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, hashCode(email, code))))
    .returning();
  return redeemed.length > 0;
}
