import type { Food, FoodName } from './food';
import { EVERYDAY_FOOD_TABLES } from '../../../content/foods';
import type { FoodGroup } from '../../../content/foods/foodRow';
import { listTerms, selectNameTerms, tokenize } from '../text/tokenize';

function createFoodName(food: Food, text: string): FoodName {
  const [headPart = text] = text.split(/ (?:with|on|in|made|from) |, (?!.* and )/);
  const tokens = tokenize(text);
  return {
    food,
    terms: [...new Set(selectNameTerms(tokens))],
    headTerm: listTerms(headPart).at(-1) ?? '',
    descriptors: [],
    hasConnector: tokens.some(({ kind }) => kind === 'connector'),
    penalty: 0,
  };
}

export function listEverydayFoodNames(): FoodName[] {
  return EVERYDAY_FOOD_TABLES.flatMap((table) => Object.entries(table)).flatMap(([group, rows]) =>
    rows.flatMap(([name, aliases, , kcal, proteinG, fibreG, portions]) => {
      const per100g = { kcal, proteinG, fibreG };
      const food = { name, group: group as FoodGroup, per100g, portions };
      return [name, ...aliases].map((text) => createFoodName(food, text));
    }),
  );
}
