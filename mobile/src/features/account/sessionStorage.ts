import type { Schemas } from '@/api/client';
import type { SecureStorage } from '@/services/core/types';

export type Session = Schemas['Session'];
export type Account = Schemas['Account'];

const SESSION_KEY = 'session';

export async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as Session);
}

export function writeSession(secureStorage: SecureStorage, session: Session | null): Promise<void> {
  return session
    ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStorage.deleteItem(SESSION_KEY);
}
