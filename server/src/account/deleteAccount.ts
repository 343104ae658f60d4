import { eq } from 'drizzle-orm';

import type { Member } from '../auth/members';
import { signInCodes, users } from '../db/tables/accounts';
import type { CoreDependencies } from '../dependencies';
import { hashSecret } from '../http/hashSecret';

/**
 * Deleting the user cascades to every table that references it. A session keeps only its token hash
 * and expiry, so that the member's other devices can learn of the deletion.
 */
export async function deleteAccount({ database }: CoreDependencies, member: Member): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.emailHash, hashSecret(member.email)));
    await transaction.delete(users).where(eq(users.id, member.id));
  });
}
