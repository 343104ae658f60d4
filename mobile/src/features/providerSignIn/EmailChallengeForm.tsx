import { SIGN_IN_CODE_LENGTH } from '@evenweek/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useApi } from '@/api/client';
import { Button, Text, TextField } from '@/design';
import { useSessionManager } from '@/features/account/sessionManager';
import { describeSignInError } from '@/features/signIn/signInMessages';

import type { EmailChallenge } from './useProviderSignIn';

export function EmailChallengeForm({ credential, email }: EmailChallenge): ReactNode {
  const api = useApi();
  const { startSession } = useSessionManager();
  const [emailCode, setEmailCode] = useState('');
  const {
    mutate: submitCode,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () =>
      startSession(await api.post('/auth/oauth', { ...credential, emailCode })),
  });

  return (
    <>
      <Text color="textMuted">
        We’ve emailed a code to {email}. Enter it once, so we know this account is yours.
      </Text>
      <TextField
        label="Code"
        value={emailCode}
        onChangeText={(text) => setEmailCode(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        error={error ? describeSignInError(error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label="Sign in"
        isLoading={isPending}
        isDisabled={emailCode.length < SIGN_IN_CODE_LENGTH}
        onPress={() => submitCode()}
      />
    </>
  );
}
