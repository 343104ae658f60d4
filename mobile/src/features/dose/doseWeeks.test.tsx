import { createSave, type RecordWrite } from '@evenweek/domain';
import { buildDoseLog, buildMedication } from '@evenweek/domain/test';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

/** Monday 11 January at 09:00, on schedule. */
const MONDAY_DOSE = createSave('doseLog', buildDoseLog({ id: 'monday' }));
const TABLETS = buildMedication({
  id: 'tablets',
  productId: 'rybelsus',
  name: 'Rybelsus',
  ingredient: 'semaglutide',
  route: 'tablet',
  frequency: 'daily',
  initialDoseMg: 3,
  startDate: '2027-01-11',
  scheduleStartDate: '2027-01-11',
  createdAtMs: 1,
});
const SWITCH_TO_TABLETS: RecordWrite[] = [
  createSave('medication', buildMedication({ endDate: '2027-01-11' })),
  createSave('medication', TABLETS),
];

/** Moves the clock to `dateTime`, in UTC, and runs the app's next minute tick. */
async function moveClockTo(dateTime: string): Promise<void> {
  jest.setSystemTime(Date.parse(`${dateTime}Z`));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

describe('a weekly schedule over several weeks', () => {
  it('is overdue after three missed weeks', async () => {
    await renderApp({ records: [MONDAY_DOSE] });

    await moveClockTo('2027-02-09T12:00');

    expect(await screen.findByText('Due since 18 Jan')).toBeOnTheScreen();
  });

  it('needs only one dose to catch up after three missed weeks', async () => {
    const { user } = await renderApp({ records: [MONDAY_DOSE] });
    await moveClockTo('2027-02-09T12:00');

    await pressButton(user, 'Log dose');

    expect(await screen.findByText('Next shot in 6 days')).toBeOnTheScreen();
  });

  it('names no low point while a dose is overdue', async () => {
    await renderApp({ url: '/dose', records: [MONDAY_DOSE] });
    await screen.findByText(/^Low point/);

    await moveClockTo('2027-01-19T12:00');

    expect(screen.queryByText(/^Low point/)).toBeNull();
  });

  it('does not call the first dose after a pause late', async () => {
    const { user } = await renderApp({ url: '/dose', records: [MONDAY_DOSE] });
    await pressButton(user, /^Pause or stop/);
    await pressButton(user, 'Pause for now');
    await moveClockTo('2027-02-10T12:00');
    await pressButton(user, 'Resume schedule');

    await pressButton(user, 'Log dose');
    await pressButton(user, 'Save dose');

    expect(
      await screen.findByRole('button', { name: /^5 mg · Wed 10 Feb, .*Abdomen, right$/ }),
    ).toBeOnTheScreen();
  });

  it('does not make a dose due the day after an early one when shot day changes', async () => {
    const { user } = await renderApp({ records: [MONDAY_DOSE] });
    await moveClockTo('2027-01-16T12:00');
    await pressButton(user, 'Log dose');
    await screen.findByText('Next shot in 9 days');
    act(() => router.push('/dose/schedule'));
    await user.press(await screen.findByRole('radio', { name: 'Sunday' }));

    await pressButton(user, 'Save schedule');

    expect(await screen.findByText('Next shot in 8 days')).toBeOnTheScreen();
  });
});

describe('a switch from injections to daily tablets', () => {
  it('does not present the last shot as a tablet taken today', async () => {
    await renderApp({ records: [MONDAY_DOSE, ...SWITCH_TO_TABLETS] });

    expect(await screen.findByText('Mounjaro taken today')).toBeOnTheScreen();
  });

  it('asks before logging a tablet on the day of the last shot', async () => {
    const { user } = await renderApp({ records: [MONDAY_DOSE, ...SWITCH_TO_TABLETS] });

    await pressButton(user, 'Log dose');

    expect(await screen.findByText('Log a second dose?')).toBeOnTheScreen();
  });

  it('leaves today’s tablet due when yesterday’s is logged after midnight', async () => {
    const { user } = await renderApp({
      records: [...SWITCH_TO_TABLETS, createSave('medication', { ...TABLETS, doseTime: '23:30' })],
    });
    await moveClockTo('2027-01-12T00:15');

    await pressButton(user, 'Log dose');

    expect(await screen.findByText(/^Last taken at/)).toBeOnTheScreen();
    expect(screen.getByText('Dose due today')).toBeOnTheScreen();
  });
});

describe('records that two devices made offline', () => {
  it('offers to delete the second log of one dose', async () => {
    const secondLog = buildDoseLog({ takenAtMs: Date.parse('2027-01-11T09:05Z') });
    const { user } = await renderApp({
      url: '/dose',
      records: [MONDAY_DOSE, createSave('doseLog', secondLog)],
    });

    await pressButton(user, 'Delete the second');

    expect(await screen.findByRole('button', { name: 'All doses, 1 dose' })).toBeOnTheScreen();
  });

  it('leaves nothing due after stopping when two medications are active', async () => {
    const { user } = await renderApp({
      url: '/dose',
      records: [createSave('medication', TABLETS)],
    });
    await pressButton(user, /^Pause or stop/);

    await pressButton(user, 'I’ve stopped');

    expect(await screen.findByText('Medicine stopped')).toBeOnTheScreen();
  });
});
