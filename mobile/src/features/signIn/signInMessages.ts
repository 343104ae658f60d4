import { hasErrorCode } from '@/api/client';

export function describeSignInError(error: unknown): string {
  if (hasErrorCode(error, 'invalid_code'))
    return 'That code is wrong or has expired. Check it, or send a new one.';
  if (hasErrorCode(error, 'no_connection'))
    return 'Needs connection. Check that you’re online, then try again.';
  if (hasErrorCode(error, 'rate_limited'))
    return 'That’s too many tries for now. Please wait a while, then try again.';
  if (hasErrorCode(error, 'mail_unavailable'))
    return 'We couldn’t send the email. Check the address, or try again in a moment.';
  return 'Something went wrong on our side. Please try again in a moment.';
}
