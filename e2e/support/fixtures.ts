import type { RecordWrite } from '@evenweek/domain';
import { test as base, expect } from '@playwright/test';

import {
  createOnboardingRecords,
  createTestEmail,
  preparePreview,
  pushRecords,
  signInThroughApi,
  type Member,
} from './members';
import { createDemoHistory } from '../../dev/demo/createDemoHistory';

export interface OpenAppOptions {
  path?: string;
  isPremium?: boolean;
  /** `onboarded` is a member with no logs, `demo` has twelve weeks of them, and `none` has not onboarded. */
  history?: 'none' | 'onboarded' | 'demo';
  /** Written after the history, whose records they can replace. */
  records?: RecordWrite[];
  /** Sets the browser's clock, which then keeps running. The server keeps the real time. */
  now?: string;
}

interface Fixtures {
  apiUrl: string;
  /** Creates a member on the real server, and opens the app signed in. */
  openApp: (options?: OpenAppOptions) => Promise<Member>;
  /** Opens the app signed out, on Welcome. */
  openWelcome: () => Promise<void>;
  consoleErrors: string[];
}

/** The browser logs every failed request, including those that a test provokes. */
const EXPECTED_CONSOLE_ERROR = /Failed to load resource|WebSocket connection to/;

function createHistory(history: OpenAppOptions['history'], nowMs: number): RecordWrite[] {
  if (history === 'none') return [];
  return history === 'demo'
    ? createDemoHistory({ nowMs, timeZone: 'UTC', weekCount: 12 })
    : createOnboardingRecords(nowMs);
}

export const test = base.extend<Fixtures>({
  apiUrl: process.env.API_URL ?? '',

  async openApp({ page, context, apiUrl }, provide) {
    await provide(
      async ({ path = '/', isPremium = true, history = 'onboarded', records = [], now } = {}) => {
        const nowMs = now ? Date.parse(now) : Date.now();
        const member = await signInThroughApi(apiUrl, createTestEmail(isPremium));
        await pushRecords(member, [...createHistory(history, nowMs), ...records]);
        await preparePreview(context, apiUrl, member);
        if (now) await page.clock.setSystemTime(nowMs);
        await page.goto(path);
        return member;
      },
    );
  },

  async openWelcome({ page, context, apiUrl }, provide) {
    await provide(async () => {
      await preparePreview(context, apiUrl);
      await page.goto('/');
    });
  },

  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text()))
          errors.push(message.text());
      });
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
