import { createElement, type ReactNode } from 'react';

import { Button } from '@/design';
import type { AppleButtonProps, ProviderCredential, SignInServices } from '@/services/signIn/types';

export interface FakeSignInControls {
  email: string;
  isCancelled: boolean;
}

function FakeAppleButton({ onPress }: AppleButtonProps): ReactNode {
  return createElement(Button, { label: 'Continue with Apple', variant: 'outline', onPress });
}

/** Both providers answer at once with an unsigned token for `signInControls.email`. */
export function createFakeSignInServices(): SignInServices & {
  signInControls: FakeSignInControls;
} {
  const signInControls = { email: 'member@evenweek.test', isCancelled: false };
  const createIdToken = (nonce: string): string =>
    `fake.${btoa(JSON.stringify({ nonce, email: signInControls.email }))}.unsigned`;
  const respond = async (credential: ProviderCredential): Promise<ProviderCredential | null> =>
    signInControls.isCancelled ? null : credential;
  return {
    signInControls,
    appleSignIn: {
      Button: FakeAppleButton,
      requestCredential: (nonce) =>
        respond({ provider: 'apple', idToken: createIdToken(nonce), authorizationCode: 'fake' }),
    },
    googleSignIn: {
      requestCredential: (nonce) => respond({ provider: 'google', idToken: createIdToken(nonce) }),
    },
  };
}
