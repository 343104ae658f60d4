import type { FoodItem, MealLog } from '@evenweek/domain';
import { screen } from '@testing-library/react-native';

import type { Store } from '@/db/store';
import { mealLogs } from '@/db/tables/meal';

import {
  createMember,
  launchApp,
  type MemberOptions,
  type TestMember,
  type TestUser,
} from './renderApp';

export const EGG: FoodItem = {
  name: 'Egg',
  grams: 100,
  proteinG: 12,
  fibreG: 0,
  kcal: 176,
  portions: [{ label: 'whole', grams: 50 }],
};
const TOAST: FoodItem = { name: 'Toast', grams: 25, proteinG: 3, fibreG: 1, kcal: 73 };
export const PHOTO_URL = '/media/00000000-0000-4000-8000-000000000001';

export type App = TestMember & { user: TestUser };

export function readMeals(store: Store): Promise<MealLog[]> {
  return store.db.select().from(mealLogs);
}

export async function pressButton(user: TestUser, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export async function replaceText(user: TestUser, label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await user.clear(input);
  await user.type(input, text);
}

export async function openLogMeal(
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

export async function describeMeal(user: TestUser): Promise<void> {
  await user.type(await screen.findByLabelText(/^What did you eat/), 'eggs');
  await pressButton(user, 'Find foods');
}

export async function saveMeal({ user, store }: App): Promise<MealLog[]> {
  await pressButton(user, 'Save');
  await screen.findByText(/^Meal saved/);
  return readMeals(store);
}
