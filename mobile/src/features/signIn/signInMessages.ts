import { ApiError } from '@/api/client';

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  no_connection: 'Needs connection. Check that you’re online, then try again.',
  rate_limited: 'That’s too many tries for now. Please wait a while, then try again.',
  mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
  email_missing: 'That account didn’t share an email address. Continue with email instead.',
  provider_unavailable: 'That sign-in service isn’t answering. Try again, or continue with email.',
};

export function describeSignInError(error: unknown): string {
  const message = error instanceof ApiError ? MESSAGES_BY_ERROR_CODE[error.code] : undefined;
  return message ?? 'We couldn’t sign you in. Please start again in a moment.';
}
