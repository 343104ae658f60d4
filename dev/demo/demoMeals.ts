import type { FoodItem } from '@evenweek/domain';

export interface DemoMeal {
  title: string;
  items: FoodItem[];
}

function createItem(
  name: string,
  grams: number,
  proteinG: number,
  fibreG: number,
  kcal: number,
): FoodItem {
  return { name, grams, proteinG, fibreG, kcal };
}

/** The choices for each meal of the day, with the local time at which it is eaten. */
// prettier-ignore
export const DEMO_MEAL_TIMES: { time: string; meals: DemoMeal[] }[] = [
  { time: '07:45', meals: [
    { title: 'Greek yogurt with berries', items: [createItem('Greek yogurt', 200, 20.4, 0, 118), createItem('Raspberries', 80, 1, 5.2, 42)] },
    { title: 'Eggs on toast', items: [createItem('Egg', 100, 12.6, 0, 143), createItem('Wholemeal toast', 36, 4.5, 2.2, 91)] },
    { title: 'Porridge with milk', items: [createItem('Oats', 40, 5.3, 4, 152), createItem('Milk', 250, 8.3, 0, 125)] },
  ] },
  { time: '12:45', meals: [
    { title: 'Chicken salad', items: [createItem('Chicken breast', 90, 27.9, 0, 149), createItem('Mixed salad', 150, 2, 3, 35), createItem('Avocado', 50, 1, 3.4, 80)] },
    { title: 'Lentil soup and bread', items: [createItem('Lentil soup', 350, 16, 10.5, 245), createItem('Wholemeal bread', 36, 4.5, 2.2, 91)] },
    { title: 'Tuna wrap', items: [createItem('Tuna', 90, 21.3, 0, 105), createItem('Wholemeal wrap', 60, 5.9, 5.9, 186)] },
  ] },
  { time: '18:45', meals: [
    { title: 'Salmon, rice and broccoli', items: [createItem('Salmon', 120, 26.5, 0, 247), createItem('Brown rice', 120, 3.3, 1.9, 148), createItem('Broccoli', 120, 2.9, 4, 42)] },
    { title: 'Turkey chilli', items: [createItem('Turkey mince', 100, 27.1, 0, 213), createItem('Kidney beans', 100, 8.7, 6.4, 127)] },
    { title: 'Tofu stir-fry', items: [createItem('Firm tofu', 150, 25.9, 3.5, 216), createItem('Mixed vegetables', 200, 4.6, 5.6, 90)] },
  ] },
];
