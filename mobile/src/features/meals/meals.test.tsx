import { createSave, type MealLog } from '@evenweek/domain';
import { buildMealLog } from '@evenweek/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  describeMeal,
  EGG,
  openLogMeal,
  pressButton,
  readMeals,
  replaceText,
  saveMeal,
  type App,
} from '../../../test/mealScreens';
import { launchApp, renderApp } from '../../../test/renderApp';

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

  it('offers no portions for a food whose weight was cleared', async () => {
    const { user } = await openResult();
    await pressButton(user, /^Egg, /);
    await pressButton(user, 'Edit figures');
    await user.clear(await screen.findByLabelText('Weight'));

    await pressButton(user, 'Done');

    expect(screen.queryByRole('button', { name: 'Larger portion' })).toBeNull();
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

describe('picking from the plan', () => {
  async function pickLunch({ user }: App): Promise<void> {
    await pressButton(user, 'Plan');
    await pressButton(user, /Lunch · \d+ min/);
  }

  it('saves the planned meal with its catalogue id', async () => {
    const app = await openLogMeal({ isPremium: false });

    await pickLunch(app);

    expect(await saveMeal(app)).toMatchObject([{ source: 'plan', mealId: expect.any(String) }]);
  });

  it('marks the planned meal as eaten', async () => {
    const app = await openLogMeal();
    await pickLunch(app);

    await saveMeal(app);

    expect(await screen.findByText('Lunch · eaten')).toBeOnTheScreen();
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
