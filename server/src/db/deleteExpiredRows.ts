import { lt } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies';
import { rateLimits, signInCodes } from './tables/accounts';

/** Sessions are kept after they expire, so that a device can still learn that its account was deleted. */
export async function deleteExpiredRows({ database, getNowMs }: CoreDependencies): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAtMs, getNowMs()));
  await database.delete(rateLimits).where(lt(rateLimits.expiresAtMs, getNowMs()));
}
