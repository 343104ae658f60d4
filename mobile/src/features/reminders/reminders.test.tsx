import {
  createSave,
  DEFAULT_REMINDER_SETTINGS,
  MINUTE_MS,
  type RecordWrite,
} from '@evenweek/domain';
import { buildDoseLog, buildMedication } from '@evenweek/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { readDoseHistory } from '@/features/dose/queries';
import { submitExternalDose } from '@/features/surfaces/submitExternalDose';

import { reconcileReminders } from './reconcileReminders';
import { registerReminders } from './registerReminders';
import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import {
  createMember,
  launchApp,
  renderApp,
  TEST_NOW,
  type TestMember,
} from '../../../test/renderApp';

const TODAY_ID = 'dose-2027-01-11';
const MEDICATION = buildMedication({ doseTime: '16:00', scheduleStartDate: '2027-01-11' });
const TABLETS = createSave('medication', {
  ...MEDICATION,
  ingredient: 'semaglutide',
  route: 'tablet',
  frequency: 'daily',
});

async function createRemindedMember(records: RecordWrite[] = []): Promise<TestMember> {
  const settings = createSave('reminderSettings', {
    ...DEFAULT_REMINDER_SETTINGS,
    isDoseReminderOn: true,
  });
  const member = await createMember({
    records: [createSave('medication', MEDICATION), settings, ...records],
  });
  member.services.notifications.permission = 'granted';
  await reconcileReminders({ ...member, accountId: member.session.account.id });
  await registerReminders(member.services);
  return member;
}

function listInstantsOn(date: string, { notifications }: FakeServices): string[] {
  const instants = [...notifications.scheduled.values()].map(({ atMs }) =>
    new Date(Number(atMs)).toISOString().slice(0, 16),
  );
  return instants.filter((instant) => instant.startsWith(date));
}

async function resumeApp(): Promise<void> {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener('active')));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('reconciliation', () => {
  test('moving a reminder from 16:00 to 17:50 leaves one request for that day', async () => {
    const { services } = await createRemindedMember();
    const user = await launchApp(services, '/settings/reminders');

    await user.press(await screen.findByRole('button', { name: /^Time of your shot/ }));
    fireEvent.changeText(screen.getByLabelText('Time of your shot picker'), '17:50');

    await waitFor(() =>
      expect(listInstantsOn('2027-01-11', services)).toEqual(['2027-01-11T17:50']),
    );
  });

  test('resuming in Tokyo after New York keeps the local time and cancels the old request', async () => {
    const { services } = await createRemindedMember();
    services.setTimeZone('America/New_York');
    await launchApp(services, '/settings/credits');
    await waitFor(() =>
      expect(listInstantsOn('2027-01-18', services)).toEqual(['2027-01-18T21:00']),
    );

    services.setTimeZone('Asia/Tokyo');
    await resumeApp();

    await waitFor(() =>
      expect(listInstantsOn('2027-01-18', services)).toEqual(['2027-01-18T07:00']),
    );
  });

  test('requests whose alarms were lost to a force stop are scheduled again at start', async () => {
    const { services } = await createRemindedMember();
    services.notifications.armedIds.clear();

    await launchApp(services, '/settings/credits');

    await waitFor(() => expect(services.notifications.armedIds.size).toBe(21));
  });

  test('an unchanged plan schedules nothing', async () => {
    const member = await createRemindedMember();
    const schedule = jest.spyOn(member.services.notifications, 'schedule');

    await reconcileReminders({ ...member, accountId: member.session.account.id });

    expect(schedule).not.toHaveBeenCalled();
  });

  test('a dose from the widget cancels that day’s reminder', async () => {
    const { services, store, session } = await createRemindedMember();
    await launchApp(services, '/settings/credits');
    const accountId = session.account.id;
    const tap = {
      id: 'tap',
      accountId,
      medicationId: MEDICATION.id,
      doseMg: 5,
      takenAtMs: Date.now(),
      source: 'widget',
    } as const;

    await act(() => submitExternalDose({ store, accountId, timeZone: 'UTC' }, tap));

    await waitFor(() => expect(listInstantsOn('2027-01-11', services)).toEqual([]));
  });

  test('a dose that arrives by sync dismisses the reminder in the tray', async () => {
    const { services } = await createRemindedMember();
    services.notifications.present(TODAY_ID);
    const change = {
      ...createSave('doseLog', buildDoseLog()),
      revision: '001799658000000-0000aaaa',
    };
    services.setRoute('GET /sync', { data: { changes: [change], cursor: 1, hasMore: false } });

    await launchApp(services, '/settings/credits');

    await waitFor(() => expect(services.notifications.presented.size).toBe(0));
  });
});

describe('a reminder’s buttons', () => {
  function presentReminder({ notifications }: FakeServices) {
    jest.setSystemTime(Date.parse('2027-01-11T16:05Z'));
    return notifications.present(TODAY_ID);
  }

  test('Log dose records the dose in the background', async () => {
    const { services, store } = await createRemindedMember();

    await services.notifications.respondInBackground(presentReminder(services), 'logDose');

    expect((await readDoseHistory(store.db)).doses).toMatchObject([
      { doseMg: 5, source: 'reminder', takenAtMs: Date.parse('2027-01-11T16:05Z') },
    ]);
  });

  test('Log dose records one dose when the response is delivered again', async () => {
    const { services, store } = await createRemindedMember();
    const reminder = presentReminder(services);
    await services.notifications.respondInBackground(reminder, 'logDose');
    jest.setSystemTime(Date.parse('2027-01-14T10:00Z'));

    await services.notifications.respondInBackground(reminder, 'logDose');

    expect((await readDoseHistory(store.db)).doses).toHaveLength(1);
  });

  test('Log dose says so when the amount needs confirming', async () => {
    const step = createSave('titrationStep', {
      id: 'step',
      medicationId: MEDICATION.id,
      doseMg: 7.5,
      startDate: '2027-01-11',
    });
    const { services } = await createRemindedMember([step]);

    await services.notifications.respondInBackground(presentReminder(services), 'logDose');

    expect([...services.notifications.presented.values()]).toMatchObject([
      { title: 'Not logged yet' },
    ]);
  });

  test('Log dose is confirmed on screen when it opens the app', async () => {
    const { services } = await createRemindedMember();
    await launchApp(services, '/settings/credits');
    await screen.findByRole('heading', { name: 'Credits' });
    const reminder = presentReminder(services);

    await act(async () => services.notifications.respond(reminder, 'logDose'));

    expect(await screen.findByText('Dose logged')).toBeOnTheScreen();
  });

  test('another account’s reminder logs nothing', async () => {
    const { services } = await createRemindedMember();
    const reminder = presentReminder(services);
    const { store } = await createMember({ services });

    await services.notifications.respondInBackground(reminder, 'logDose');

    expect((await readDoseHistory(store.db)).doses).toEqual([]);
  });

  test('Snooze repeats the reminder an hour after the first delivery of the response', async () => {
    const { services } = await createRemindedMember();
    const reminder = presentReminder(services);

    await services.notifications.respondInBackground(reminder, 'snooze');
    jest.setSystemTime(Date.parse('2027-01-11T16:30Z'));
    await services.notifications.respondInBackground(reminder, 'snooze');

    expect(listInstantsOn('2027-01-11', services)).toEqual(['2027-01-11T17:05']);
  });
});

describe('permission', () => {
  test('is requested when a reminder is switched on', async () => {
    const { services } = await renderApp({ url: '/settings/reminders' });

    fireEvent(await screen.findByLabelText('Water'), 'valueChange', true);

    await waitFor(() =>
      expect(listInstantsOn('2027-01-11', services)).toEqual([
        '2027-01-11T13:00',
        '2027-01-11T16:00',
      ]),
    );
  });

  test('when denied, leads to the phone’s settings', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'denied';
    const { user } = await renderApp({ url: '/settings/reminders', services });

    await user.press(await screen.findByRole('button', { name: 'Open phone settings' }));

    expect(services.openAppSettings).toHaveBeenCalled();
  });

  test('when granted in the phone’s settings, starts the reminders on resume', async () => {
    const { services } = await createRemindedMember();
    services.notifications.permission = 'denied';
    await launchApp(services, '/settings/reminders');
    await waitFor(() => expect(services.notifications.scheduled.size).toBe(0));

    services.notifications.permission = 'granted';
    await resumeApp();

    await waitFor(() => expect(services.notifications.scheduled.has(TODAY_ID)).toBe(true));
  });
});

describe('Today', () => {
  test('turns dose reminders on from the offer', async () => {
    const { user, services } = await renderApp({ records: [createSave('medication', MEDICATION)] });

    await user.press(await screen.findByRole('button', { name: 'Remind me' }));

    await waitFor(() => expect(services.notifications.scheduled.has(TODAY_ID)).toBe(true));
  });

  test('removes the offer when it is declined', async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole('button', { name: 'No thanks' }));

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Remind me' })).toBeNull());
  });

  test.each([
    [10, /You can eat and drink from 12:20/],
    [30, /You can eat and drink now/],
  ])(
    'says when to eat, %i minutes after a semaglutide tablet',
    async (minuteCount, expectedText) => {
      const dose = buildDoseLog({
        takenAtMs: Date.parse(TEST_NOW) - minuteCount * MINUTE_MS,
        site: null,
      });

      await renderApp({ records: [TABLETS, createSave('doseLog', dose)] });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
