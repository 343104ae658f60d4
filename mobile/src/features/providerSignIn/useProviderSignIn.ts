import { emailSchema } from '@evenweek/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { hasErrorCode, isConnectionError, useApi } from '@/api/client';
import { useSessionManager } from '@/features/account/sessionManager';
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

export function describeSignInError(error: unknown): string {
  if (hasErrorCode(error, 'invalid_code')) return 'That code is wrong or has expired.';
  if (hasErrorCode(error, 'email_missing'))
    return 'That account didn’t share an email address. Continue with email instead.';
  if (hasErrorCode(error, 'rate_limited'))
    return 'That’s a lot of tries. Wait a few minutes, then try again.';
  if (hasErrorCode(error, 'provider_unavailable'))
    return 'That sign-in service isn’t answering. Try again, or continue with email.';
  if (isConnectionError(error)) return 'Needs connection. Check your internet and try again.';
  return 'We couldn’t sign you in. Start again, or continue with email.';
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
