import { useApi } from '@/api/client';

import { useSessionManager } from './sessionManager';

/** Returns the function that signs out and clears this device, including any unsent changes. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const { endSession } = useSessionManager();

  function revokeToken(): void {
    // Signing out works offline too. The token is gone from the device, and expires on the server.
    api.post('/auth/sign-out', undefined).catch(() => undefined);
  }

  return () => endSession('signedOut').finally(revokeToken);
}
