import { formatGrams, formatNumber, type MemberSnapshot } from '@evenweek/domain';

import { namesExcludedFood, type FoodRules } from './foodRules';
import { parseQuestion } from './parseQuestion';
import type { Placeholders } from './placeholders';
import {
  describeDishes,
  DISHES_PER_ANSWER,
  findRestaurantKind,
  getRemainingProteinG,
  listFoodExamples,
} from './suggestDishes';
import { APPETITE_TEXT, CONVERSATION_TEXT } from '../../../content/coach/conversation';
import {
  BREAKFAST_IDEAS,
  FOOD_EXAMPLES,
  GENTLE_IDEAS,
  MEAL_IDEAS,
  SNACK_IDEAS,
} from '../../../content/coach/food/ideas';
import type { Dish } from '../../../content/coach/food/ingredients';
import type { RestaurantKind } from '../../../content/coach/food/restaurantKind';
import { ANY_RESTAURANT } from '../../../content/coach/food/venues';
import { analyzeText } from '../../meals/text/analyzeText';
import type { CoachContext } from '../readCoachContext';

const MINIMUM_ORDER_COUNT = 2;
const SEARCHED_MEMORY_COUNT = 20;

function describeAppetite(snapshot: MemberSnapshot): string {
  const remainingG = getRemainingProteinG(snapshot);
  const appetite = APPETITE_TEXT[snapshot.planTag];
  if (remainingG === null) return appetite;
  if (snapshot.profile?.hasProteinLimit)
    return `${appetite} You have ${formatGrams(remainingG)} left within your clinician's protein limit.`;
  if (remainingG === 0) return `${appetite} You've already met your protein target.`;
  return `${appetite} You have ${formatGrams(remainingG)} of protein to go.`;
}

function formatList(lines: readonly string[], pageIndex: number): string | null {
  const page = lines.slice(pageIndex * DISHES_PER_ANSWER, (pageIndex + 1) * DISHES_PER_ANSWER);
  return page.map((line) => `• ${line}`).join('\n') || null;
}

/** The restaurant in `text`, or else the one where the member has said they usually eat. */
function chooseRestaurantKind(text: string, { memories }: CoachContext): RestaurantKind {
  const namedKind = findRestaurantKind(parseQuestion(text));
  if (namedKind) return namedKind;
  const favouriteKinds = memories
    .slice(0, SEARCHED_MEMORY_COUNT)
    .map((memory) => parseQuestion(memory.text))
    .filter((memory) => memory.matches('favourite|love|usually|always|every & ~not|never|hate'))
    .flatMap((memory) => findRestaurantKind(memory) ?? []);
  return favouriteKinds[0] ?? ANY_RESTAURANT;
}

/** Returns the words of `text` that name a food, each with the amount before it. */
function findNamedFood(text: string): string | null {
  const message = parseQuestion(text);
  const [match] = message.findMatches(
    '@number|a|an? g|oz|slice|cup? of? greek|cottage|sweet|brown? @food @food?',
  );
  return match
    ? message.tokens
        .slice(match.startIndex, match.endIndex)
        .map((token) => token.word)
        .join(' ')
    : null;
}

function describeNutrition(text: string): string | null {
  const [item] = analyzeText(findNamedFood(text) ?? '').items;
  if (!item) return null;
  return `${item.name} has about ${formatGrams(item.proteinG)} of protein and ${formatNumber(item.kcal)} kcal in ${formatGrams(item.grams)}.`;
}

/** Food suggestions for the question `text`, all filtered by `rules`. */
export function createFoodPlaceholders(
  context: CoachContext,
  text: string,
  rules: FoodRules,
): Placeholders {
  const { snapshot } = context;
  const listIdeas = (dishes: readonly Dish[], canHalve: boolean, pageIndex: number): string =>
    formatList(describeDishes(dishes, rules, snapshot, canHalve), pageIndex) ??
    (pageIndex === 0 ? CONVERSATION_TEXT.noDishes : CONVERSATION_TEXT.exhausted);
  const listOrders = (pageIndex: number): string => {
    const { dishes, introduction } = chooseRestaurantKind(text, context);
    const lines = describeDishes(dishes, rules, snapshot, true);
    const plainLines =
      lines.length < MINIMUM_ORDER_COUNT
        ? describeDishes(ANY_RESTAURANT.dishes, rules, snapshot, true)
        : [];
    const list = formatList([...new Set([...lines, ...plainLines])], pageIndex);
    if (!list) return pageIndex === 0 ? CONVERSATION_TEXT.noDishes : CONVERSATION_TEXT.exhausted;
    return `${introduction}, you could ${pageIndex === 0 ? 'ask for' : 'also ask for'}:\n${list}`;
  };
  const mealIdeas = snapshot.planTag === 'gentle' ? GENTLE_IDEAS : MEAL_IDEAS;
  return {
    ...Object.fromEntries(
      Object.entries(FOOD_EXAMPLES).map(([name, foods]) => [
        name,
        () => listFoodExamples(foods, rules),
      ]),
    ),
    appetiteSummary: () => describeAppetite(snapshot),
    restrictionSummary: () => rules.summary,
    mealIdeas: () => listIdeas(mealIdeas, false, 0),
    moreMealIdeas: () => listIdeas(mealIdeas, false, 1),
    breakfastIdeas: () => listIdeas(BREAKFAST_IDEAS, true, 0),
    moreBreakfastIdeas: () => listIdeas(BREAKFAST_IDEAS, true, 1),
    snackIdeas: () => listIdeas(SNACK_IDEAS, false, 0),
    moreSnackIdeas: () => listIdeas(SNACK_IDEAS, false, 1),
    gentleIdeas: () => listIdeas(GENTLE_IDEAS, false, 0),
    orders: () => listOrders(0),
    moreOrders: () => listOrders(1),
    orderingTip: () => chooseRestaurantKind(text, context).tip,
    foodVerdict: () =>
      namesExcludedFood(findNamedFood(text) ?? '', rules) ? CONVERSATION_TEXT.excludedFood : null,
    foodNutrition: () => describeNutrition(text),
  };
}
