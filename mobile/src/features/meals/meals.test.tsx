import { createSave, type FoodItem, type MealLog } from '@evenweek/domain';
import { buildMealLog } from '@evenweek/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeLocalValue } from '@/db/localValues';
import type { Store } from '@/db/store';
import { mealLogs } from '@/db/tables/meal';

import { getLocalPhotoValue, listLocalPhotoIds } from './photos/localPhotos';
import { pruneLocalPhotos } from './photos/photoUploads';
import {
  createMember,
  launchApp,
  renderApp,
  TEST_NOW,
  type MemberOptions,
  type TestMember,
  type TestUser,
} from '../../../test/renderApp';

const EGG: FoodItem = {
  name: 'Egg',
  grams: 100,
  proteinG: 12,
  fibreG: 0,
  kcal: 176,
  portions: [{ label: 'whole', grams: 50 }],
};
const TOAST: FoodItem = { name: 'Toast', grams: 25, proteinG: 3, fibreG: 1, kcal: 73 };
const PHOTO_URL = '/media/00000000-0000-4000-8000-000000000001';

type App = TestMember & { user: TestUser };

function readMeals(store: Store): Promise<MealLog[]> {
  return store.db.select().from(mealLogs);
}

async function pressButton(user: TestUser, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

async function replaceText(user: TestUser, label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await user.clear(input);
  await user.type(input, text);
}

async function openLogMeal(
  options: MemberOptions & { url?: string; canAnalyzePhotos?: boolean } = {},
): Promise<App> {
  const { url = '/meal/log', canAnalyzePhotos = false } = options;
  const member = await createMember(options);
  member.services.setRoute('GET /capabilities', { data: { canAnalyzePhotos } });
  member.services.setRoute('POST /analyze/text', {
    data: { items: [EGG, TOAST], unmatchedPhrases: [] },
  });
  member.services.setRoute('POST /media', { data: { url: PHOTO_URL } });
  return { ...member, user: await launchApp(member.services, url) };
}

async function describeMeal(user: TestUser): Promise<void> {
  await user.type(await screen.findByLabelText(/^What did you eat/), 'eggs');
  await pressButton(user, 'Find foods');
}

async function saveMeal({ user, store }: App): Promise<MealLog[]> {
  await pressButton(user, 'Save');
  await screen.findByText(/^Meal saved/);
  return readMeals(store);
}

describe('the result', () => {
  async function openResult(options?: Parameters<typeof openLogMeal>[0]): Promise<App> {
    const app = await openLogMeal(options);
    await describeMeal(app.user);
    await screen.findByText('Your meal');
    return app;
  }

  it('scales a food with its grams', async () => {
    const app = await openResult();

    await replaceText(app.user, 'Grams of Egg', '150');

    expect(await saveMeal(app)).toMatchObject([
      { title: 'Egg and toast', proteinG: 21, kcal: 337 },
    ]);
  });

  it('steps a portion by a half', async () => {
    const { user } = await openResult();
    await pressButton(user, /^Egg, /);

    await pressButton(user, 'Larger portion');

    expect(screen.getByLabelText('Grams of Egg')).toHaveDisplayValue('125');
  });

  it('halves the meal when half was eaten', async () => {
    const app = await openResult();

    await app.user.press(screen.getByRole('radio', { name: 'Half' }));

    expect(await saveMeal(app)).toMatchObject([{ proteinG: 7.5 }]);
  });

  it('shows where the meal leaves the day’s protein', async () => {
    await openResult({ records: [createSave('mealLog', buildMealLog({ proteinG: 20 }))] });

    expect(await screen.findByLabelText(/^Protein: \+15 g, 35 of /)).toBeOnTheScreen();
  });

  it('refuses a weight that is not a number', async () => {
    const { user, store } = await openResult();
    await replaceText(user, 'Grams of Egg', '1.2.3');

    await pressButton(user, 'Save');

    expect(await screen.findByText('Check the weight of Egg.')).toBeOnTheScreen();
    expect(await readMeals(store)).toEqual([]);
  });

  it('keeps the weight when a food is changed', async () => {
    const app = await openResult();
    const duckEgg = { name: 'Duck egg', grams: 50, proteinG: 7, fibreG: 0, kcal: 100 };
    app.services.setRoute('POST /foods/search', { data: { items: [duckEgg] } });
    await pressButton(app.user, /^Egg, /);

    await pressButton(app.user, 'Change food');
    await pressButton(app.user, /^Duck egg/);

    expect((await saveMeal(app))[0]?.items[0]).toMatchObject({
      name: 'Duck egg',
      grams: 100,
      proteinG: 14,
    });
  });

  it('removes a food', async () => {
    const app = await openResult();
    await pressButton(app.user, /^Toast, /);

    await pressButton(app.user, 'Remove food');

    expect(await saveMeal(app)).toMatchObject([{ title: 'Egg', proteinG: 12 }]);
  });

  it('saves one meal for two taps in one frame', async () => {
    const { store } = await openResult();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText(/^Meal saved/);
    expect(await readMeals(store)).toHaveLength(1);
  });

  it('saves a form that was left open overnight with the time of saving', async () => {
    const app = await openResult();

    jest.setSystemTime(Date.parse('2027-01-12T08:00Z'));

    expect(await saveMeal(app)).toMatchObject([{ localDate: '2027-01-12' }]);
  });

  it('saves to the earlier day that the diary asked for', async () => {
    const app = await openResult({ url: '/meal/log?date=2027-01-09' });

    expect(await saveMeal(app)).toMatchObject([{ localDate: '2027-01-09' }]);
  });
});

describe('describing a meal', () => {
  it('shows the words that matched nothing', async () => {
    const { user, services } = await openLogMeal();
    services.setRoute('POST /analyze/text', {
      data: { items: [EGG], unmatchedPhrases: ['dukkah'] },
    });

    await describeMeal(user);

    expect(await screen.findByRole('button', { name: 'dukkah' })).toBeOnTheScreen();
  });

  it('says so when nothing is recognised', async () => {
    const { user, services } = await openLogMeal();
    services.setRoute('POST /analyze/text', { data: { items: [], unmatchedPhrases: [] } });

    await describeMeal(user);

    expect(await screen.findByText('Couldn’t identify — describe it instead.')).toBeOnTheScreen();
  });

  it('keeps the words and the photo through "Needs connection" and a restart', async () => {
    const { user, services } = await openLogMeal();
    await pressButton(user, 'Camera');
    await act(() => services.setIsOnline(false));
    await describeMeal(user);
    await screen.findByText('Needs connection');

    screen.unmount();
    await launchApp(services, '/meal/log');

    expect(await screen.findByDisplayValue('eggs')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('analyses a photo as soon as it is taken', async () => {
    const app = await openLogMeal({ canAnalyzePhotos: true });
    app.services.setRoute('POST /analyze/photo', { data: { items: [EGG], unmatchedPhrases: [] } });

    await pressButton(app.user, 'Camera');

    expect(await saveMeal(app)).toMatchObject([{ source: 'photo', photoUrl: PHOTO_URL }]);
  });

  it('keeps the photo with a described meal when the server has no vision model', async () => {
    const app = await openLogMeal();
    await pressButton(app.user, 'Camera');
    await screen.findByText('Add a few words');
    await describeMeal(app.user);

    await saveMeal(app);

    await waitFor(async () =>
      expect(await readMeals(app.store)).toMatchObject([{ photoUrl: PHOTO_URL }]),
    );
  });

  it('offers the settings when the camera is denied', async () => {
    const { user, services } = await openLogMeal();
    services.setPhotoPickResult({ status: 'denied' });

    await pressButton(user, 'Camera');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('prunes the photo of a deleted meal, but not one that waits for upload', async () => {
    const { store } = await createMember({
      records: [createSave('mealLog', buildMealLog({ id: 'waiting', eatenAtMs: 0 }))],
    });
    await writeLocalValue(store, getLocalPhotoValue('waiting'), '/9j/');
    await writeLocalValue(store, getLocalPhotoValue('deleted'), '/9j/');

    await pruneLocalPhotos(store, Date.parse(TEST_NOW));

    expect(await listLocalPhotoIds(store.db)).toEqual(['waiting']);
  });
});

describe('logging offline', () => {
  const satay = buildMealLog({
    title: 'Satay',
    localDate: '2027-01-10',
    items: [{ ...EGG, name: 'Satay', allergens: ['peanut'] }],
  });

  async function openOffline(): Promise<App> {
    const app = await openLogMeal({ records: [createSave('mealLog', satay)] });
    await act(() => app.services.setIsOnline(false));
    return app;
  }

  it('logs a recent meal in one tap', async () => {
    const { user, store } = await openOffline();

    await pressButton(user, 'Log Satay');

    await waitFor(async () => expect(await readMeals(store)).toHaveLength(2));
  });

  it('keeps the allergens of a copied meal whose grams are edited', async () => {
    const app = await openOffline();
    await pressButton(app.user, /^Satay, /);

    await replaceText(app.user, 'Grams of Satay', '50');

    const copy = (await saveMeal(app)).find(({ id }) => id !== satay.id);
    expect(copy?.items).toMatchObject([{ grams: 50, allergens: ['peanut'] }]);
  });

  it('lists a starred meal under Favourites', async () => {
    const { user } = await openOffline();
    await pressButton(user, /^Satay, /);

    await pressButton(user, 'Add to favourites');
    await pressButton(user, 'Back');
    await pressButton(user, 'Discard');

    expect(await screen.findByText('Favourites')).toBeOnTheScreen();
  });

  it('stores a blank fibre figure as unknown', async () => {
    const app = await openOffline();
    await pressButton(app.user, 'Manual');
    await replaceText(app.user, 'Food', 'Bar');
    await replaceText(app.user, 'Protein', '20,5');
    await replaceText(app.user, 'Energy', '210');

    await pressButton(app.user, 'Done');

    const meal = (await saveMeal(app)).find(({ title }) => title === 'Bar');
    expect(meal?.items).toMatchObject([{ proteinG: 20.5, fibreG: null, kcal: 210 }]);
  });
});

describe('the diary', () => {
  const salad = buildMealLog();

  function openDiary(meals: MealLog[] = [salad]): Promise<App> {
    return renderApp({
      url: '/meal/diary',
      records: meals.map((meal) => createSave('mealLog', meal)),
    });
  }

  it('shows the meals of the chosen day', async () => {
    const { user } = await openDiary([
      salad,
      buildMealLog({ title: 'Soup', localDate: '2027-01-10' }),
    ]);

    await user.press(await screen.findByRole('radio', { name: /^Sunday 10 January/ }));

    expect(await screen.findByText('Soup')).toBeOnTheScreen();
    expect(screen.queryByText('Chicken salad')).toBeNull();
  });

  it('edits a meal without changing its time', async () => {
    const app = await openDiary();
    await pressButton(app.user, /^Chicken salad, /);

    await replaceText(app.user, 'Grams of Chicken salad', '125');

    expect(await saveMeal(app)).toMatchObject([
      { id: salad.id, eatenAtMs: salad.eatenAtMs, proteinG: 10 },
    ]);
  });

  it('restores a deleted meal with Undo', async () => {
    const { user } = await openDiary();
    await pressButton(user, 'Delete Chicken salad');
    await screen.findByText('No meals on this day');

    await pressButton(user, 'Undo');

    expect(await screen.findByText('Chicken salad')).toBeOnTheScreen();
  });
});
