import { SIGN_IN_CODE_LENGTH } from '@evenweek/domain';
import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useApi } from '@/api/client';
import { Button, FONTS, Screen, showToast, Text, TextField } from '@/design';
import { useSessionManager } from '@/features/account/sessionManager';

import { describeSignInError } from './signInMessages';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from the clock, because timers are suspended while the member is in their mail app. */
function useResendCountdown(): { secondsUntilResend: number; restartCountdown: () => void } {
  const [secondsUntilResend, setSecondsUntilResend] = useState(RESEND_DELAY_SECONDS);
  const isCounting = secondsUntilResend > 0;
  useEffect(() => {
    if (!isCounting) return undefined;
    const startedAtMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAtMs) / 1000);
      setSecondsUntilResend(RESEND_DELAY_SECONDS - elapsedSeconds);
    }, 1000);
    return () => clearInterval(timer);
  }, [isCounting]);
  return {
    secondsUntilResend,
    restartCountdown: () => setSecondsUntilResend(RESEND_DELAY_SECONDS),
  };
}

function CodeForm({ email }: { email: string }): ReactNode {
  const api = useApi();
  const { startSession } = useSessionManager();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const { secondsUntilResend, restartCountdown } = useResendCountdown();
  const showError = (cause: Error): void => setError(describeSignInError(cause));

  const verifyCode = useMutation({
    mutationFn: async (digits: string) =>
      startSession(await api.post('/auth/verify', { email, code: digits })),
    onError: showError,
  });
  const resendCode = useMutation({
    mutationFn: () => api.post('/auth/code', { email }),
    onSuccess() {
      setCode('');
      setError(undefined);
      restartCountdown();
      showToast({ message: 'We’ve sent a new code.' });
    },
    onError: showError,
  });

  function submitCode(digits: string): void {
    if (digits.length < SIGN_IN_CODE_LENGTH) setError('Enter all six digits.');
    else if (!verifyCode.isPending) verifyCode.mutate(digits);
  }

  function changeCode(text: string): void {
    // A pasted code can have spaces or surrounding words.
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setError(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  return (
    <Screen
      title="Check your email"
      footer={
        <Button label="Sign in" isLoading={verifyCode.isPending} onPress={() => submitCode(code)} />
      }
    >
      <Text color="textMuted">
        Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It works for 10
        minutes.
      </Text>
      <TextField
        label="Six-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={error}
        onChangeText={changeCode}
        style={styles.code}
      />
      <Button
        label={
          secondsUntilResend > 0 ? `Send a new code in ${secondsUntilResend} s` : 'Send a new code'
        }
        variant="plain"
        isDisabled={secondsUntilResend > 0}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate()}
      />
    </Screen>
  );
}

export function CodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/email" />;
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.bold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
