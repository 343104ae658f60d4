import { emailSchema } from '@evenweek/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { hasErrorCode, useApi } from '@/api/client';
import { useSessionManager } from '@/features/account/sessionManager';
import { describeSignInError } from '@/features/signIn/signInMessages';
import type { ProviderCredential, SignInProvider } from '@/services/signIn/types';

/** A sign-in that the server completes only with the code that it emailed to `email`. */
export interface EmailChallenge {
  credential: ProviderCredential;
  email: string;
}

export interface ProviderSignIn {
  startSignIn: (provider: SignInProvider) => void;
  isPending: boolean;
  errorMessage: string | null;
  challenge: EmailChallenge | null;
  closeChallenge: () => void;
}

/** The server has verified the token by now; this only finds the address to send the code to. */
function readEmailClaim(idToken: string): string {
  const [, payload = ''] = idToken.split('.');
  const json = atob(payload.replaceAll('-', '+').replaceAll('_', '/'));
  return z.object({ email: emailSchema }).parse(JSON.parse(json)).email;
}

export function useProviderSignIn(): ProviderSignIn {
  const api = useApi();
  const { startSession } = useSessionManager();
  const [challenge, setChallenge] = useState<EmailChallenge | null>(null);

  async function signInWith(provider: SignInProvider): Promise<void> {
    const { nonce } = await api.post('/auth/nonce', undefined);
    const credential = await provider.requestCredential(nonce);
    if (!credential) return;
    try {
      await startSession(await api.post('/auth/oauth', credential));
    } catch (error) {
      if (!hasErrorCode(error, 'email_code_required')) throw error;
      const email = readEmailClaim(credential.idToken);
      await api.post('/auth/code', { email });
      setChallenge({ credential, email });
    }
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: signInWith });
  return {
    startSignIn: mutate,
    isPending,
    errorMessage: error && describeSignInError(error),
    challenge,
    closeChallenge: () => setChallenge(null),
  };
}
