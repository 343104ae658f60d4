import { randomUUID } from 'node:crypto';

import {
  createDeletion,
  createSave,
  DAY_MS,
  HOUR_MS,
  type ExternalDose,
  type RecordWrite,
} from '@evenweek/domain';
import { buildDoseLog, buildMealLog, buildMedication } from '@evenweek/domain/test';
import { act, screen, waitFor } from '@testing-library/react-native';

import { readLocalValue } from '@/db/localValues';
import { writeSession } from '@/features/account/sessionStorage';
import { readDoseHistory } from '@/features/dose/queries';

import { EXTERNAL_DOSE_STATE, settleExternalDose } from './pendingDoses';
import { registerSurfaces } from './registerSurfaces';
import { submitExternalDose } from './submitExternalDose';
import { createSurfaceSync } from './surfaceSync';
import { createMember, launchApp, TEST_NOW } from '../../../test/renderApp';

const NOW_MS = Date.parse(TEST_NOW);
const TAP_MS = NOW_MS - HOUR_MS;
const EARLIER_DOSE = createSave('doseLog', buildDoseLog({ takenAtMs: NOW_MS - 3 * HOUR_MS }));
const NEW_STEP = createSave('titrationStep', {
  id: 'step',
  medicationId: 'medication',
  doseMg: 7.5,
  startDate: '2027-01-11',
});

async function createSurfaceFixture(records: RecordWrite[] = [], now = TEST_NOW) {
  const { services, session, store } = await createMember({ records, now });
  const accountId = session.account.id;
  const buildTap = (overrides: Partial<ExternalDose> = {}): ExternalDose => ({
    id: randomUUID(),
    accountId,
    takenAtMs: TAP_MS,
    source: 'widget',
    medicationId: 'medication',
    doseMg: 5,
    ...overrides,
  });
  return {
    services,
    store,
    accountId,
    buildTap,
    submit: (tap: ExternalDose) => submitExternalDose({ store, accountId, timeZone: 'UTC' }, tap),
    readDoses: async () => (await readDoseHistory(store.db)).doses,
    readPendingDoses: async () =>
      (await readLocalValue(store.db, EXTERNAL_DOSE_STATE)).pendingDoses,
  };
}

describe('submitExternalDose', () => {
  test('keeps the time of a tap that arrives days later', async () => {
    const { buildTap, submit, readDoses } = await createSurfaceFixture([], '2027-01-15T12:00Z');

    await submit(buildTap({ source: 'watch' }));

    expect(await readDoses()).toMatchObject([
      { takenAtMs: TAP_MS, localDate: '2027-01-11', doseMg: 5, site: 'abd_left', source: 'watch' },
    ]);
  });

  test('logs a double tap once', async () => {
    const { buildTap, submit } = await createSurfaceFixture();

    const outcomes = await Promise.all([
      submit(buildTap()),
      submit(buildTap({ takenAtMs: TAP_MS + 300 })),
    ]);

    expect(outcomes).toEqual(['logged', 'alreadyHandled']);
  });

  test('does not restore a deleted dose when its tap is replayed', async () => {
    const { store, buildTap, submit, readDoses } = await createSurfaceFixture();
    const tap = buildTap();
    await submit(tap);
    await store.writeRecords([createDeletion('doseLog', tap.id)]);

    await submit(tap);

    expect(await readDoses()).toEqual([]);
  });

  test('does not bring back a discarded tap when it is replayed', async () => {
    const { store, buildTap, submit } = await createSurfaceFixture([EARLIER_DOSE]);
    const tap = buildTap();
    await submit(tap);
    await settleExternalDose(store, tap.id);

    expect(await submit(tap)).toBe('alreadyHandled');
  });

  test('ignores a tap made under another account', async () => {
    const { buildTap, submit, readDoses } = await createSurfaceFixture();

    const outcome = await submit(buildTap({ accountId: 'other-account' }));

    expect([outcome, await readDoses()]).toEqual(['otherAccount', []]);
  });

  test('never logs a time in the future', async () => {
    const { buildTap, submit, readDoses } = await createSurfaceFixture();

    await submit(buildTap({ takenAtMs: NOW_MS + HOUR_MS }));

    expect(await readDoses()).toMatchObject([{ takenAtMs: NOW_MS }]);
  });
});

describe('the queue', () => {
  test('is handled in the order of the taps, and emptied', async () => {
    const { services, store, accountId, buildTap, readDoses } = await createSurfaceFixture();
    services.surfaces.queuedDoses = [buildTap(), buildTap({ takenAtMs: TAP_MS - 7 * DAY_MS })];

    await createSurfaceSync(services, store, accountId).syncSurfaces();

    expect((await readDoses()).map(({ site }) => site)).toEqual(['abd_right', 'abd_left']);
    expect(services.surfaces.queuedDoses).toEqual([]);
  });

  test('keeps a tap whose write failed', async () => {
    const { services, store, accountId, buildTap } = await createSurfaceFixture();
    const failingStore = { ...store, writeRecords: () => Promise.reject(new Error('disk full')) };
    services.surfaces.queuedDoses = [buildTap()];

    await expect(
      createSurfaceSync(services, failingStore, accountId).syncSurfaces(),
    ).rejects.toThrow('disk full');

    expect(services.surfaces.queuedDoses).toHaveLength(1);
  });

  test('shows no member data after the session ends, even with a sync in progress', async () => {
    const { services, store, accountId } = await createSurfaceFixture();
    const { syncSurfaces, endSession } = createSurfaceSync(services, store, accountId);

    await Promise.all([syncSurfaces(), endSession(), syncSurfaces()]);

    expect(services.surfaces.publishedSnapshot?.entries[0].headline).toBe('You’re signed out');
  });
});

describe('the background widget handler', () => {
  test('logs a tap and returns the logged state', async () => {
    const { services, buildTap } = await createSurfaceFixture();
    registerSurfaces(services);

    const snapshot = await services.surfaces.widgetHandler?.(buildTap());

    expect(snapshot?.entries[0]).toMatchObject({ headline: 'Shot logged', site: 'Abdomen, right' });
  });

  test('logs nothing without a session', async () => {
    const { services, buildTap, readDoses } = await createSurfaceFixture();
    await writeSession(services.secureStorage, null);
    registerSurfaces(services);

    const snapshot = await services.surfaces.widgetHandler?.(buildTap());

    expect([snapshot?.offer, await readDoses()]).toEqual([undefined, []]);
  });
});

describe('in the app', () => {
  async function reviewQueuedTap(records: RecordWrite[]) {
    const context = await createSurfaceFixture(records);
    context.services.surfaces.queueDose(context.buildTap());
    const user = await launchApp(context.services);
    const press = async (name: string) => user.press(await screen.findByRole('button', { name }));
    await press('Review dose');
    return { ...context, user, press };
  }

  test('a tap that arrives while the app is open is logged and announced', async () => {
    const { services, buildTap } = await createSurfaceFixture();
    await launchApp(services);

    await act(async () => services.surfaces.queueDose(buildTap({ source: 'watch' })));

    expect(await screen.findByText('5 mg logged from your watch')).toBeOnTheScreen();
  });

  test('the surfaces refresh after a meal is logged', async () => {
    const { services, store } = await createSurfaceFixture();
    await launchApp(services);

    await act(() => store.writeRecords([createSave('mealLog', buildMealLog({ proteinG: 30 }))]));

    await waitFor(() =>
      expect(services.surfaces.publishedSnapshot?.entries[0].protein).toBe('30 of 90 g protein'),
    );
  });

  test('a confirmed duplicate is logged at the time of the tap', async () => {
    const { press, readDoses, readPendingDoses } = await reviewQueuedTap([EARLIER_DOSE]);

    await press('Log 5 mg anyway');

    await waitFor(async () => expect(await readPendingDoses()).toEqual([]));
    expect(await readDoses()).toMatchObject([
      { takenAtMs: TAP_MS, source: 'widget' },
      { source: 'app' },
    ]);
  });

  test('a discarded duplicate is not logged', async () => {
    const { press, readDoses, readPendingDoses } = await reviewQueuedTap([EARLIER_DOSE]);

    await press('Don’t log it');

    await waitFor(async () => expect(await readPendingDoses()).toEqual([]));
    expect(await readDoses()).toHaveLength(1);
  });

  test('after a new titration step the member chooses the amount', async () => {
    const { user, press, readDoses } = await reviewQueuedTap([NEW_STEP]);

    await user.press(await screen.findByRole('radio', { name: '7.5 mg' }));
    await press('Log 7.5 mg');

    await waitFor(async () =>
      expect(await readDoses()).toMatchObject([{ takenAtMs: TAP_MS, doseMg: 7.5 }]),
    );
  });

  test('after a change of medicine the old amount is not carried over', async () => {
    const newMedication = buildMedication({
      id: 'new',
      name: 'Wegovy',
      productId: 'wegovy',
      initialDoseMg: 0.25,
      createdAtMs: 1,
    });
    const { press, readDoses } = await reviewQueuedTap([createSave('medication', newMedication)]);

    await screen.findByText('Confirm dose');
    await press('Log dose');

    expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
    expect(await readDoses()).toEqual([]);
  });

  test('the assistant’s link logs the usual amount only after a tap', async () => {
    const { services, readDoses } = await createSurfaceFixture();
    const user = await launchApp(services, '/assistant?doseMg=50');
    const logButton = await screen.findByRole('button', { name: 'Log 5 mg' });
    expect(await readDoses()).toEqual([]);

    await user.press(logButton);

    await waitFor(async () =>
      expect(await readDoses()).toMatchObject([{ doseMg: 5, source: 'voice' }]),
    );
  });

  test('the assistant’s dose and a widget tap moments earlier are one dose', async () => {
    const { services, buildTap, submit, readDoses } = await createSurfaceFixture();
    await submit(buildTap({ takenAtMs: NOW_MS - 30_000 }));
    const user = await launchApp(services, '/assistant');

    await user.press(await screen.findByRole('button', { name: 'Review dose' }));

    expect(await screen.findByText('We already have this dose.')).toBeOnTheScreen();
    expect(await readDoses()).toHaveLength(1);
  });

  test('a duplicate from the assistant waits for confirmation', async () => {
    const { services, readPendingDoses } = await createSurfaceFixture([EARLIER_DOSE]);
    const user = await launchApp(services, '/assistant');

    await user.press(await screen.findByRole('button', { name: 'Review dose' }));

    expect(await screen.findByRole('button', { name: 'Log 5 mg anyway' })).toBeOnTheScreen();
    expect(await readPendingDoses()).toMatchObject([{ source: 'voice' }]);
  });
});
