import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createSave, DAY_MS, type RecordWrite } from '@evenweek/domain';
import { buildMedication, buildProfile } from '@evenweek/domain/test';
import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { openAccountStore } from '@/db/accountStores';
import type { Store } from '@/db/store';
import { writeSession, type Session } from '@/features/account/sessionStorage';
import { AppProviders } from '@/features/navigation/AppProviders';

import { createFakeServices, type FakeServices } from './createFakeServices';

/** A Monday. */
export const TEST_NOW = '2027-01-11T12:00Z';

export interface MemberOptions {
  /** Written after the default profile and medication, which they can replace. */
  records?: RecordWrite[];
  isPremium?: boolean;
  /** Pass false for a member with no profile or medication. */
  isOnboarded?: boolean;
  /** The time on the fake clock. */
  now?: string;
  services?: FakeServices;
}

export interface TestMember {
  services: FakeServices;
  session: Session;
  store: Store;
}

export type TestUser = ReturnType<typeof userEvent.setup>;

/** Creates a signed-in member on real SQLite, and starts the fake clock. */
export async function createMember({
  records = [],
  isPremium = true,
  isOnboarded = true,
  now = TEST_NOW,
  services = createFakeServices(),
}: MemberOptions = {}): Promise<TestMember> {
  const premiumExpiresAtMs = isPremium ? Date.parse(now) + 365 * DAY_MS : null;
  const session = {
    token: randomUUID(),
    account: { id: randomUUID(), email: 'member@example.com', premiumExpiresAtMs },
  };
  await writeSession(services.secureStorage, session);
  const store = await openAccountStore(services.sqlite, session.account.id);
  jest.useFakeTimers({ now: Date.parse(now) });
  const setupRecords = isOnboarded
    ? [createSave('profile', buildProfile()), createSave('medication', buildMedication())]
    : [];
  await store.writeRecords([...setupRecords, ...records]);
  return { services, session, store };
}

/** Renders the real routes on `services`. Call it again after `screen.unmount()` to simulate a restart. */
export async function launchApp(services: FakeServices, url = '/'): Promise<TestUser> {
  const nowMs = Date.now();
  renderRouter(path.join(__dirname, '../src/app'), {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  jest.setSystemTime(nowMs);
  await act(() => jest.advanceTimersByTimeAsync(10));
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

/** Opens the app at `url` for a new signed-in member. */
export async function renderApp({
  url,
  ...options
}: MemberOptions & { url?: string } = {}): Promise<TestMember & { user: TestUser }> {
  const member = await createMember(options);
  return { ...member, user: await launchApp(member.services, url) };
}
