import { createSave, MINUTE_MS } from '@evenweek/domain';
import { buildMealLog, buildProfile, buildWaterLog } from '@evenweek/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { waterLogs } from '@/db/tables/water';

import { createFakeServices } from '../../../test/createFakeServices';
import { renderApp } from '../../../test/renderApp';

const findRing = (name) => screen.findByRole('img', { name });
const findButton = (name) => screen.findByRole('button', { name });

async function openWaterSheet(user) {
  await user.press(await findButton('Log something'));
  await user.press(await findButton('Water'));
  return screen.findByLabelText('Amount');
}

test('one tap logs a glass of water', async () => {
  const { user } = await renderApp();

  await user.press(await findButton('Log 250 ml of water'));

  expect(await findRing(/^Water, 0.25 of/)).toBeOnTheScreen();
});

test('a member who uses fluid ounces logs 8 fl oz', async () => {
  const { user } = await renderApp({
    records: [createSave('profile', buildProfile({ volumeUnit: 'floz' }))],
  });

  await user.press(await findButton('Log 8 fl oz of water'));

  expect(await findRing(/^Water, 8 of/)).toBeOnTheScreen();
});

test('water typed as 1,000 is one litre', async () => {
  const { user } = await renderApp();

  await user.type(await openWaterSheet(user), '1,000');
  await user.press(await findButton('Save'));

  expect(await findRing(/^Water, 1 of/)).toBeOnTheScreen();
});

test('two taps on Save in one frame store one record', async () => {
  const { user, store } = await renderApp();
  await user.type(await openWaterSheet(user), '300');
  const saveButton = await findButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await findRing(/^Water, 0.3 of/);
  expect(await store.db.select().from(waterLogs)).toHaveLength(1);
});

test('an entry of the day’s log can be edited', async () => {
  const { user } = await renderApp({ records: [createSave('waterLog', buildWaterLog())] });

  await user.press(await findButton(/^Water, .* 250 ml/));
  await user.press(await findButton('500 ml'));

  expect(await findRing(/^Water, 0.5 of/)).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  const { user } = await renderApp({
    records: [createSave('mealLog', buildMealLog({ proteinG: 20 }))],
  });
  await user.press(await findButton(/^Delete Chicken salad/));
  await findRing(/^Protein, 0 of/);

  await user.press(await findButton('Undo'));

  expect(await findRing(/^Protein, 20 of/)).toBeOnTheScreen();
});

test('left open over midnight, Today shows the new date with empty rings', async () => {
  await renderApp({ now: '2027-01-11T23:59Z', records: [createSave('waterLog', buildWaterLog())] });
  await findRing(/^Water, 0.25 of/);

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await screen.findByText('Tuesday 12 January')).toBeOnTheScreen();
  expect(await findRing(/^Water, 0 of/)).toBeOnTheScreen();
});

test('water logged at 23:00 in New York stays on its date in London', async () => {
  const services = createFakeServices();
  services.setTimeZone('America/New_York');
  const { user } = await renderApp({ services, now: '2027-01-12T04:00Z' });
  await user.press(await findButton('Log 250 ml of water'));
  await findRing(/^Water, 0.25 of/);

  services.setTimeZone('Europe/London');
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await findRing(/^Water, 0 of/)).toBeOnTheScreen();
});

test('a failed sync is retried until it succeeds', async () => {
  const services = createFakeServices();
  services.setRoute('POST /sync', { status: 503 });
  await renderApp({ services });
  await screen.findByText(/Can’t sync right now/);

  services.setRoute('POST /sync', { data: { rejections: [] } });
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a change that the server refuses is shown', async () => {
  const services = createFakeServices();
  services.setRoute('POST /sync', ({ body }) => ({
    data: {
      rejections: body.changes
        .filter(({ type }) => type === 'waterLog')
        .map((change) => ({ ...change, reason: 'ml: Too big' })),
    },
  }));

  await renderApp({ services, records: [createSave('waterLog', buildWaterLog())] });

  expect(await screen.findByText('1 change couldn’t sync')).toBeOnTheScreen();
});
