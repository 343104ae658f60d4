import { useSyncExternalStore } from 'react';

import { createEmitter } from '@/createEmitter';
import { createRequiredContext } from '@/createRequiredContext';
import type { Services } from '@/services/services';

import { clearDeviceData } from './clearDeviceData';
import { readSession, writeSession, type Account, type Session } from './sessionStorage';

/** Local data is kept after `expired`, and cleared after the others. */
export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SessionEndReason | null }
  | { status: 'signedIn'; session: Session };

export interface SessionManager {
  getState: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  /** Caches `account`, whose premium expiry the server may have changed. */
  updateAccount: (account: Account) => Promise<void>;
  endSession: (reason: SessionEndReason) => Promise<void>;
}

export function createSessionManager(services: Services): SessionManager {
  const stateChanges = createEmitter();
  let state: SessionState = { status: 'loading' };

  function setState(nextState: SessionState): void {
    state = nextState;
    stateChanges.emit();
  }

  async function startSession(session: Session): Promise<void> {
    await writeSession(services.secureStorage, session);
    setState({ status: 'signedIn', session });
  }

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    async restoreSession() {
      const session = await readSession(services.secureStorage);
      setState(session ? { status: 'signedIn', session } : { status: 'signedOut', reason: null });
    },
    startSession,
    async updateAccount(account) {
      if (state.status !== 'signedIn') return;
      const { token, account: cachedAccount } = state.session;
      if (
        account.id !== cachedAccount.id ||
        account.premiumExpiresAtMs === cachedAccount.premiumExpiresAtMs
      )
        return;
      setState({ status: 'signedIn', session: { token, account } });
      await writeSession(services.secureStorage, { token, account });
    },
    async endSession(reason) {
      if (state.status !== 'signedIn') return;
      const accountId = state.session.account.id;
      setState({ status: 'signedOut', reason });
      // The session is removed last: if the app is killed first, the next start learns of a deletion again.
      try {
        if (reason !== 'expired') await clearDeviceData(services, accountId);
      } finally {
        await writeSession(services.secureStorage, null);
      }
    },
  };
}

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

export function useSessionState(): SessionState {
  const manager = useSessionManager();
  return useSyncExternalStore(manager.subscribe, manager.getState);
}

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
