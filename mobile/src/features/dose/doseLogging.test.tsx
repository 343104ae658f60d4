import { createSave, DAY_MS, HOUR_MS } from '@evenweek/domain';
import { buildDoseLog } from '@evenweek/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Store } from '@/db/store';

import { readDoseHistory } from './queries';
import { pressButton } from '../../../test/pressButton';
import { renderApp, TEST_NOW, type TestUser } from '../../../test/renderApp';

const NOW_MS = Date.parse(TEST_NOW);
const LAST_WEEK = createSave(
  'doseLog',
  buildDoseLog({ id: 'last', takenAtMs: NOW_MS - 7 * DAY_MS }),
);
const THIS_MORNING = createSave('doseLog', buildDoseLog({ id: 'today' }));

async function typeAmount(user: TestUser, text: string): Promise<void> {
  await user.clear(await screen.findByLabelText('Amount'));
  await user.type(screen.getByLabelText('Amount'), text);
}

async function pickDate(user: TestUser, date: string): Promise<void> {
  await pressButton(user, /^Date,/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
}

async function readDoses(store: Store) {
  return (await readDoseHistory(store.db)).doses;
}

describe('Log dose on Today', () => {
  it('logs the current amount at the next site in one tap', async () => {
    const { user } = await renderApp({ records: [LAST_WEEK] });

    await pressButton(user, 'Log dose');

    expect(await screen.findByText('5 mg logged · Abdomen, right')).toBeOnTheScreen();
    expect(await screen.findByText('Next shot in 7 days')).toBeOnTheScreen();
  });

  it('removes the dose on Undo', async () => {
    const { user, store } = await renderApp({ records: [LAST_WEEK] });
    await pressButton(user, 'Log dose');

    await pressButton(user, 'Undo');

    expect(await readDoses(store)).toMatchObject([{ id: 'last' }]);
  });

  it('saves a second dose within 24 hours only once it is confirmed', async () => {
    const { user, store } = await renderApp({ records: [THIS_MORNING] });
    await pressButton(user, 'Log dose');
    await screen.findByText('Log a second shot?');
    const unconfirmedDoses = await readDoses(store);

    await pressButton(user, 'Log it anyway');

    expect([unconfirmedDoses.length, (await readDoses(store)).length]).toEqual([1, 2]);
  });

  it('opens the form with no amount chosen when the step differs', async () => {
    const step = createSave('titrationStep', {
      id: 'step',
      medicationId: 'medication',
      doseMg: 7.5,
      startDate: '2027-01-11',
    });
    const { user } = await renderApp({ records: [LAST_WEEK, step] });

    await pressButton(user, 'Log dose');

    expect(await screen.findByText('Which amount did you take?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('follows the answer when the dose could be late or early', async () => {
    const { user } = await renderApp({ records: [LAST_WEEK], now: '2027-01-16T12:00Z' });
    await pressButton(user, 'Log dose');

    await pressButton(user, 'Early, for Monday 18 Jan');

    expect(await screen.findByText('Next shot in 9 days')).toBeOnTheScreen();
  });

  it('keeps shot day after an off-day dose', async () => {
    const { user } = await renderApp({ records: [LAST_WEEK], now: '2027-01-13T12:00Z' });

    await pressButton(user, 'Log dose');

    expect(await screen.findByText('Next shot in 5 days')).toBeOnTheScreen();
  });

  it('moves shot day when the member accepts the offer', async () => {
    const { user } = await renderApp({ records: [LAST_WEEK], now: '2027-01-13T12:00Z' });
    await pressButton(user, 'Log dose');

    await pressButton(user, 'Move shot day');

    expect(await screen.findByText('Mounjaro 5 mg · Wednesday')).toBeOnTheScreen();
  });
});

describe('the Log dose form', () => {
  it.each([
    ['0,25', '0.25'],
    ['0,125', '0.125'],
    ['.5', '0.5'],
  ])('reads %s as %s mg', async (typedText, expectedText) => {
    const { user } = await renderApp({ url: '/dose/log' });
    await typeAmount(user, typedText);

    await pressButton(user, 'Save dose');

    expect(await screen.findByText(`${expectedText} mg logged · Abdomen, left`)).toBeOnTheScreen();
  });

  it.each([
    ['99999', /between 0.01 and 100 mg/],
    ['-5', /negative/],
  ])('refuses %s with the reason', async (typedText, expectedMessage) => {
    const { user, store } = await renderApp({ url: '/dose/log' });
    await typeAmount(user, typedText);

    await pressButton(user, 'Save dose');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readDoses(store)).toEqual([]);
  });

  it('refuses a dose dated 2099', async () => {
    const { user, store } = await renderApp({ url: '/dose/log' });
    await pickDate(user, '2099-01-01');

    await pressButton(user, 'Save dose');

    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
    expect(await readDoses(store)).toEqual([]);
  });

  it('asks about an amount above the highest strength', async () => {
    const { user, store } = await renderApp({ url: '/dose/log' });
    await typeAmount(user, '50');

    await pressButton(user, 'Save dose');

    expect(await screen.findByText('Is that right?')).toBeOnTheScreen();
    expect(await readDoses(store)).toEqual([]);
  });

  it('saves one record for two taps in one frame', async () => {
    const { store } = await renderApp({ url: '/dose/log' });
    const saveButton = await screen.findByRole('button', { name: 'Save dose' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readDoses(store)).toHaveLength(1);
  });

  it('saves with the time of saving after being left open overnight', async () => {
    const { user, store } = await renderApp({ url: '/dose/log' });
    await screen.findByLabelText('Amount');
    jest.setSystemTime(NOW_MS + 20 * HOUR_MS);

    await pressButton(user, 'Save dose');

    expect(await readDoses(store)).toMatchObject([{ localDate: '2027-01-12' }]);
  });

  it('back-dates an existing dose', async () => {
    const { user, store } = await renderApp({ url: '/dose/log?id=today', records: [THIS_MORNING] });
    await pickDate(user, '2027-01-04');

    await pressButton(user, 'Save dose');

    expect(await readDoses(store)).toMatchObject([
      { id: 'today', takenAtMs: Date.parse('2027-01-04T09:00Z'), scheduledDate: '2027-01-04' },
    ]);
  });

  it('says so when the dose to edit does not exist', async () => {
    await renderApp({ url: '/dose/log?id=unknown' });

    expect(await screen.findByText('This dose is no longer here')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  it('restores a deleted dose on Undo', async () => {
    const { user } = await renderApp({ url: '/dose/history', records: [THIS_MORNING] });
    await pressButton(user, 'Delete 5 mg on 11 January');
    await screen.findByText('No doses yet');

    await pressButton(user, 'Undo');

    expect(await screen.findByText('5 mg · Mon 11 Jan')).toBeOnTheScreen();
  });
});
