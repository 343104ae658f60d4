import { isPremiumActive } from '@evenweek/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../db/tables/accounts';
import type { CoreDependencies } from '../dependencies';
import { ApiError } from '../http/errors';

export const memberSchema = z
  .object({ id: z.string(), email: z.string(), premiumExpiresAtMs: z.number().nullable() })
  .meta({ id: 'Account' });
export type Member = z.infer<typeof memberSchema>;

export const MEMBER_COLUMNS = {
  id: users.id,
  email: users.email,
  premiumExpiresAtMs: users.premiumExpiresAtMs,
};

/** `email` must already be normalised by `emailSchema`. */
export async function findOrCreateMember(
  { database, getNowMs }: CoreDependencies,
  email: string,
): Promise<Member> {
  const [member] = await database
    .insert(users)
    .values({ email, createdAtMs: getNowMs() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning(MEMBER_COLUMNS);
  if (!member) throw new Error('The upsert into users returned no row');
  return member;
}

export async function setPremiumExpiry(
  { database }: CoreDependencies,
  userId: string,
  premiumExpiresAtMs: number | null,
): Promise<void> {
  await database.update(users).set({ premiumExpiresAtMs }).where(eq(users.id, userId));
}

export function assertPremium(member: Member, nowMs: number): void {
  if (!isPremiumActive(member.premiumExpiresAtMs, nowMs))
    throw new ApiError(402, 'premium_required', 'This route requires an active subscription');
}

export function createAccountDeletedError(): ApiError {
  return new ApiError(401, 'account_deleted', 'The account of this session was deleted');
}
