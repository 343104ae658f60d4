import { randomUUID } from 'node:crypto';

import {
  createRevision,
  createSave,
  getLocalDate,
  MAX_PUSH_CHANGE_COUNT,
  splitIntoBatches,
  type RecordChange,
  type RecordWrite,
} from '@evenweek/domain';
import { buildMeasurement, buildMedication, buildProfile } from '@evenweek/domain/test';
import type { BrowserContext } from '@playwright/test';

import { TEST_CODE } from '../../dev/testLogins';

export interface Member {
  apiUrl: string;
  token: string;
  account: { id: string; email: string; premiumExpiresAtMs: number | null };
}

export async function callApi<Body>(
  { apiUrl, token }: { apiUrl: string; token?: string },
  route: string,
  body?: unknown,
): Promise<Body> {
  const response = await fetch(`${apiUrl}${route}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${route} returned ${response.status}: ${await response.text()}`);
  return (response.status === 204 ? undefined : await response.json()) as Body;
}

export function createTestEmail(isPremium: boolean): string {
  return `${isPremium ? 'premium' : 'free'}-${randomUUID().slice(0, 8)}@evenweek.test`;
}

export async function signInThroughApi(apiUrl: string, email: string): Promise<Member> {
  await callApi({ apiUrl }, '/auth/code', { email });
  return {
    apiUrl,
    ...(await callApi<Omit<Member, 'apiUrl'>>({ apiUrl }, '/auth/verify', {
      email,
      code: TEST_CODE,
    })),
  };
}

/** Pushes `writes` as another device would. A later write to a record replaces an earlier one. */
export async function pushRecords(member: Member, writes: readonly RecordWrite[]): Promise<void> {
  const firstRevisionMs = Date.now() - writes.length;
  const changes = writes.map((write, index) => ({
    ...write,
    revision: createRevision(undefined, firstRevisionMs + index, randomUUID()),
  }));
  for (const batch of splitIntoBatches(changes, MAX_PUSH_CHANGE_COUNT)) {
    const { rejections } = await callApi<{ rejections: unknown[] }>(member, '/sync', {
      changes: batch,
    });
    if (rejections.length > 0)
      throw new Error(`Records were rejected: ${JSON.stringify(rejections)}`);
  }
}

/** Returns the first page of the member's records on the server, tombstones included. */
export async function pullRecords(member: Member): Promise<RecordChange[]> {
  return (await callApi<{ changes: RecordChange[] }>(member, '/sync')).changes;
}

/** The records of a member who has just finished onboarding: 90 kg, on Mounjaro 5 mg on Mondays. */
export function createOnboardingRecords(nowMs: number): RecordWrite[] {
  return [
    createSave('profile', buildProfile()),
    createSave('medication', buildMedication({ scheduleStartDate: getLocalDate(nowMs, 'UTC') })),
    createSave('measurement', buildMeasurement({ createdAtMs: nowMs })),
  ];
}

/** Points the preview at `apiUrl` and, with `member`, signs it in. This applies to the first page load only. */
export async function preparePreview(
  context: BrowserContext,
  apiUrl: string,
  member?: Member,
): Promise<void> {
  const session = member ? JSON.stringify({ token: member.token, account: member.account }) : null;
  await context.addInitScript(
    (values) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem('apiUrl')) return;
      localStorage.setItem('apiUrl', values.apiUrl);
      if (values.fontScale) localStorage.setItem('fontScale', values.fontScale);
      if (values.session) localStorage.setItem('session', values.session);
    },
    { apiUrl, session, fontScale: process.env.TEXT_SCALE },
  );
  // A running Metro server would reload the page when a file changes.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
}
