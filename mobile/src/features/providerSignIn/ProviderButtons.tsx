import type { ReactNode } from 'react';

import { useCapabilities } from '@/api/useCapabilities';
import { Button, Column, Notice, Sheet } from '@/design';
import { useServices } from '@/services/services';

import { EmailChallengeForm } from './EmailChallengeForm';
import { GoogleButton } from './GoogleButton';
import { useProviderSignIn } from './useProviderSignIn';

/** Offers each provider that both the server and this build support. */
export function ProviderButtons(): ReactNode {
  const { appleSignIn, googleSignIn } = useServices();
  const capabilities = useCapabilities();
  const { startSignIn, isPending, errorMessage, challenge, closeChallenge } = useProviderSignIn();
  const apple = capabilities?.canSignInWithApple ? appleSignIn : null;
  const google = capabilities?.canSignInWithGoogle ? googleSignIn : null;
  if (!apple && !google) return null;

  return (
    <Column gap="md">
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {isPending && (
        <Button label="Signing in" variant="outline" isLoading onPress={() => undefined} />
      )}
      {apple && !isPending && <apple.Button onPress={() => startSignIn(apple)} />}
      {google && !isPending && <GoogleButton onPress={() => startSignIn(google)} />}
      <Sheet title="Check your email" isOpen={challenge !== null} onClose={closeChallenge}>
        {challenge && <EmailChallengeForm {...challenge} />}
      </Sheet>
    </Column>
  );
}
