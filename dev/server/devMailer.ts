import { DAY_MS } from '@evenweek/domain';

import { seedDemoMember } from './seedMember';
import { findOrCreateMember, setPremiumExpiry } from '../../server/src/auth/members';
import { generateSignInCode } from '../../server/src/auth/signInCodes';
import type { CoreDependencies } from '../../server/src/dependencies';
import type { Mailer } from '../../server/src/mail/mailer';
import { getTestLogin, TEST_CODE } from '../testLogins';

export function generateDevSignInCode(email: string): string {
  return getTestLogin(email) ? TEST_CODE : generateSignInCode();
}

/** Prints each message, and prepares the account of a test login before its first sign-in. */
export function createDevMailer(dependencies: CoreDependencies): Mailer {
  return {
    async sendMail({ to, subject }) {
      console.log(`Mail to ${to}: ${subject}`);
      const login = getTestLogin(to);
      if (!login?.isPremium) return;
      const member = await findOrCreateMember(dependencies, to);
      await setPremiumExpiry(dependencies, member.id, dependencies.getNowMs() + 365 * DAY_MS);
      if (login.hasDemoHistory) await seedDemoMember(dependencies, member.id);
    },
  };
}
