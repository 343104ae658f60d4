import { randomUUID } from 'node:crypto';

import {
  createRevision,
  DAY_MS,
  getRecordKey,
  selectNewerChanges,
  type RecordChange,
  type RecordWrite,
} from '@evenweek/domain';
import type { FastifyRequest } from 'fastify';

import type { components } from '@/api/schema.generated';

import { createDemoHistory } from '../demo/createDemoHistory';
import { getTestLogin } from '../testLogins';

export type Schemas = components['schemas'];

export class FakeError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export interface FakeAccount {
  account: Schemas['Account'];
  /** Every accepted change, in order. A cursor is an index into it. */
  changes: RecordChange[];
  coachMessageIds: Set<string>;
}

export function storeChanges({ changes }: FakeAccount, newChanges: readonly RecordChange[]): void {
  const revisionsByKey = new Map(changes.map((change) => [getRecordKey(change), change.revision]));
  changes.push(...selectNewerChanges(newChanges, revisionsByKey));
}

export function writeRecords(account: FakeAccount, writes: readonly RecordWrite[]): void {
  storeChanges(
    account,
    writes.map((write) => ({
      ...write,
      revision: createRevision(undefined, Date.now(), randomUUID()),
    })),
  );
}

function createAccount(email: string): FakeAccount {
  const login = getTestLogin(email);
  const account: FakeAccount = {
    account: {
      id: randomUUID(),
      email,
      premiumExpiresAtMs: login?.isPremium ? Date.now() + 365 * DAY_MS : null,
    },
    changes: [],
    coachMessageIds: new Set(),
  };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (login?.hasDemoHistory)
    writeRecords(account, createDemoHistory({ nowMs: Date.now(), timeZone, weekCount: 12 }));
  return account;
}

export interface FakeAccounts {
  signIn: (email: string) => Schemas['Session'];
  authenticate: (request: FastifyRequest) => FakeAccount;
  findByToken: (token: string) => FakeAccount | undefined;
  delete: (account: FakeAccount) => void;
}

/** Accounts in memory, lost when the process ends. */
export function createFakeAccounts(): FakeAccounts {
  const accountsByEmail = new Map<string, FakeAccount>();
  const findByToken = (token: string): FakeAccount | undefined =>
    [...accountsByEmail.values()].find(({ account }) => account.id === token);
  return {
    signIn(email) {
      const fakeAccount = accountsByEmail.get(email) ?? createAccount(email);
      accountsByEmail.set(email, fakeAccount);
      return { token: fakeAccount.account.id, account: fakeAccount.account };
    },
    authenticate(request) {
      const account = findByToken(request.headers.authorization?.replace('Bearer ', '') ?? '');
      if (!account) throw new FakeError(401, 'unauthenticated');
      return account;
    },
    findByToken,
    delete: ({ account }) => void accountsByEmail.delete(account.email),
  };
}
