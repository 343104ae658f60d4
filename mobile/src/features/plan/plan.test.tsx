import { createSave, DEFAULT_PREFERENCES, type PlanDay, type RecordWrite } from '@evenweek/domain';
import { buildProfile } from '@evenweek/domain/test';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createApiClient } from '@/api/client';
import { mealLogs } from '@/db/tables/meal';
import { cycleLogs, planDays } from '@/db/tables/plan';

import bundledCatalogue from './catalogue/catalogue.generated.json';
import { downloadCatalogue, readCatalogue } from './catalogue/catalogueCache';
import { MEAL_ART } from './catalogue/mealArt.generated';
import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { createMember, renderApp } from '../../../test/renderApp';

const TODAY = '2027-01-11';
const SWAPPED_DAY: PlanDay = {
  id: TODAY,
  date: TODAY,
  tag: 'standard',
  settingsKey: 'earlier',
  targetKcal: 0,
  meals: [{ slot: 'lunch', mealId: 'kung-pao-chicken', servings: 1, isSwapped: true }],
};
const records = [createSave('planDay', SWAPPED_DAY)];

function advanceTime(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(2000));
}

/** Delivers `write` in the next pull, as another device's newer change. */
async function pullChange(services: FakeServices, write: RecordWrite): Promise<void> {
  const changes = [{ ...write, revision: '900000000000000-00000000' }];
  services.setRoute('GET /sync', { data: { changes, cursor: 1, hasMore: false } });
  act(() => services.setIsOnline(true));
  await advanceTime();
}

describe('the plan', () => {
  test('appears on a first launch without a connection', async () => {
    const services = createFakeServices();
    services.setIsOnline(false);

    await renderApp({ url: '/plan', services });

    expect(await screen.findAllByRole('button', { name: /^Swap / })).toHaveLength(4);
  });

  test('is locked for a free member', async () => {
    await renderApp({ url: '/plan', isPremium: false });

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });

  test('swaps a meal for one of three alternatives', async () => {
    const { user } = await renderApp({ url: '/plan', records });
    await user.press(await screen.findByRole('button', { name: 'Swap Kung pao chicken' }));
    const options = within(await screen.findByLabelText('Swap lunch')).getAllByRole('button', {
      name: /g protein/,
    });

    await user.press(options[0]!);

    expect(options).toHaveLength(3);
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Swap Kung pao chicken' })).toBeNull(),
    );
  });

  test('lets a free member log a planned meal from Today in one tap', async () => {
    const { user, store } = await renderApp({ records, isPremium: false });

    await user.press(await screen.findByRole('button', { name: 'Log Kung pao chicken' }));

    expect(await screen.findByText('Lunch · eaten')).toBeOnTheScreen();
    expect(await store.db.select().from(mealLogs)).toMatchObject([
      { source: 'plan', mealId: 'kung-pao-chicken' },
    ]);
  });

  test('logs half of a meal from its recipe', async () => {
    const { user, store } = await renderApp({
      url: `/plan/meal?date=${TODAY}&slot=lunch`,
      records,
    });
    const shownGrams = Number(
      (await screen.findByText(/^Log meal/)).props.children.match(/\d+/)[0],
    );

    await user.press(screen.getByRole('radio', { name: 'Half' }));
    await user.press(screen.getByRole('button', { name: /^Log meal/ }));

    await screen.findByText(/^Meal saved/);
    const [log] = await store.db.select().from(mealLogs);
    expect(log?.proteinG).toBeCloseTo(shownGrams / 2, 0);
  });

  test('is not stored before a sync has succeeded', async () => {
    const services = createFakeServices();
    services.setIsOnline(false);
    const { store } = await renderApp({ url: '/plan', services });

    await advanceTime();

    expect(await store.db.select().from(planDays)).toEqual([]);
  });

  test('does not rewrite a day that another device planned differently', async () => {
    const { store, services } = await renderApp({ url: '/plan' });
    await waitFor(async () => expect(await store.db.select().from(planDays)).toHaveLength(7));
    await advanceTime();

    await pullChange(services, createSave('planDay', SWAPPED_DAY));

    expect(await store.db.select().from(planDays)).toContainEqual(SWAPPED_DAY);
  });
});

describe('a typed allergy', () => {
  test('that matches no ingredient is reported before it is added', async () => {
    const { user } = await renderApp({ url: '/settings/food' });

    await user.type(await screen.findByPlaceholderText('Kiwi, for example'), 'latex');

    expect(await screen.findByText(/^No ingredient .* matches “latex”/)).toBeOnTheScreen();
  });

  test('that is misspelt is explained beside a recipe’s allergens', async () => {
    const preferences = createSave('preferences', {
      ...DEFAULT_PREFERENCES,
      allergies: ['penuts'],
    });

    await renderApp({ url: `/plan/meal?date=${TODAY}&slot=lunch`, records: [preferences] });

    expect(await screen.findByText(/^We read “penuts” as peanut/)).toBeOnTheScreen();
  });
});

describe('the catalogue', () => {
  const newCatalogue = {
    ...bundledCatalogue,
    version: 'new',
    meals: bundledCatalogue.meals.slice(1),
  };

  test('has an image for every name that it uses', () => {
    const names = bundledCatalogue.meals.flatMap(({ imageUrl }) =>
      imageUrl.replace('art:', '').split(','),
    );

    expect(Object.keys(MEAL_ART).sort()).toEqual([...new Set(names)].sort());
  });

  test('is replaced at launch by a new version', async () => {
    const services = createFakeServices();
    services.setRoute('GET /catalogue.json', { data: newCatalogue });

    const { store } = await renderApp({ url: '/plan', services });

    await waitFor(async () => expect((await readCatalogue(store.db)).version).toBe('new'));
  });

  test('stays at the last good version when a download is invalid', async () => {
    const { store, services } = await createMember();
    const api = createApiClient(services.http, null);
    services.setRoute('GET /catalogue.json', { data: newCatalogue });
    await downloadCatalogue(api, store, bundledCatalogue.version);
    services.setRoute('GET /catalogue.json', {
      data: { ...newCatalogue, version: 'broken', meals: [{ id: 'soup' }] },
    });

    await expect(downloadCatalogue(api, store, 'new')).rejects.toThrow('Invalid catalogue');

    expect((await readCatalogue(store.db)).version).toBe('new');
  });
});

describe('the grocery list', () => {
  const peanutAllergy = createSave('preferences', {
    ...DEFAULT_PREFERENCES,
    allergies: ['peanut'],
  });

  test('follows the plan when an allergy changes it', async () => {
    const { services } = await renderApp({ url: '/grocery', records });
    await screen.findByText('Unsalted peanuts');

    await pullChange(services, peanutAllergy);

    expect(screen.queryByText('Unsalted peanuts')).toBeNull();
  });

  test('keeps checked and custom items when another device changes the plan', async () => {
    const { user, services } = await renderApp({ url: '/grocery', records });
    await user.press(await screen.findByLabelText(/^Unsalted peanuts/));
    await user.type(screen.getByLabelText('Add your own item'), 'Tea', { submitEditing: true });

    await pullChange(services, peanutAllergy);

    expect(screen.getByLabelText(/^Unsalted peanuts/)).toBeChecked();
    expect(screen.getByLabelText('Tea')).not.toBeChecked();
  });

  test('is in ounces and pounds for a member who uses US measures', async () => {
    const profile = createSave('profile', buildProfile({ volumeUnit: 'floz' }));

    await renderApp({ url: '/grocery', records: [...records, profile] });

    expect(await screen.findByLabelText(/^Chicken breast, \S+ (oz|lb)/)).toBeOnTheScreen();
  });

  test('shares what is still to buy, by aisle', async () => {
    const { user, services } = await renderApp({ url: '/grocery', records });
    await user.press(await screen.findByLabelText(/^Unsalted peanuts/));
    await screen.findByText(/^1 of/);

    await user.press(screen.getByLabelText('Share list'));

    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Meat and fish\n(- .+\n)*- Chicken breast: \d+ g/),
    );
    expect(services.shareText).not.toHaveBeenCalledWith(
      expect.stringContaining('Unsalted peanuts'),
    );
  });
});

describe('the cycle', () => {
  const profile = createSave('profile', buildProfile({ cycleTracking: true }));
  const period = createSave('cycleLog', {
    id: 'period',
    periodStart: '2027-01-02',
    periodEnd: '2027-01-06',
  });

  async function enterFirstDay(date: string): Promise<void> {
    fireEvent.press(await screen.findByLabelText(/^First day, /));
    fireEvent.changeText(await screen.findByLabelText('First day picker'), date);
    fireEvent.press(screen.getByRole('button', { name: 'Save period' }));
  }

  test('leads to Today for a member who has not opted in', async () => {
    await renderApp({ url: '/cycle' });

    expect(await screen.findByText('Today’s meals')).toBeOnTheScreen();
  });

  test('shows the phase of a logged period', async () => {
    const { user } = await renderApp({ url: '/cycle', records: [profile] });
    await user.press(await screen.findByRole('button', { name: 'Log a period' }));

    await enterFirstDay('2026-12-27');

    expect(await screen.findByText('Luteal phase')).toBeOnTheScreen();
  });

  test('refuses a period that overlaps another', async () => {
    const { user } = await renderApp({ url: '/cycle', records: [profile, period] });
    await user.press(await screen.findByRole('button', { name: 'Log a period' }));

    await enterFirstDay('2027-01-04');

    expect(await screen.findByText(/overlap a period/)).toBeOnTheScreen();
  });

  test('edits a period', async () => {
    const { user } = await renderApp({ url: '/cycle', records: [profile, period] });
    await user.press(await screen.findByRole('button', { name: /^2 Jan to 6 Jan/ }));

    await enterFirstDay('2027-01-03');

    expect(await screen.findByText('3 Jan to 6 Jan')).toBeOnTheScreen();
  });

  test('deletes a period', async () => {
    const { user, store } = await renderApp({ url: '/cycle', records: [profile, period] });
    await user.press(await screen.findByRole('button', { name: /^2 Jan to 6 Jan/ }));

    await user.press(await screen.findByRole('button', { name: 'Delete period' }));

    await screen.findByText('Log your last period');
    expect(await store.db.select().from(cycleLogs)).toEqual([]);
  });
});
