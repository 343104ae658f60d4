import { emailSchema } from '@evenweek/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useApi } from '@/api/client';
import { Button, Screen, Text, TextField } from '@/design';

import { describeSignInError } from './signInMessages';

export function EmailScreen(): ReactNode {
  const api = useApi();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const sendCode = useMutation({
    mutationFn: (email: string) => api.post('/auth/code', { email }),
    onSuccess: (_response, email) => router.push({ pathname: '/code', params: { email } }),
    onError: (cause) => setError(describeSignInError(cause)),
  });

  function submitEmail(): void {
    const result = emailSchema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (result.success && !sendCode.isPending) sendCode.mutate(result.data);
  }

  return (
    <Screen
      title="Your email"
      footer={<Button label="Send code" isLoading={sendCode.isPending} onPress={submitEmail} />}
    >
      <Text color="textMuted">
        We’ll send you a six-digit code. There’s no password to remember, and it works whether
        you’re new or coming back.
      </Text>
      <TextField
        label="Email address"
        placeholder="name@example.com"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={text}
        error={error}
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
        onSubmitEditing={submitEmail}
      />
    </Screen>
  );
}
