import { readFileSync } from 'node:fs';

import {
  createFoodFilter,
  getMealComposition,
  PLAN_TAGS,
  type FoodRestrictions,
} from '@evenweek/domain';
import { describe, expect, test } from 'vitest';
import { stringify } from 'yaml';

import { compileCatalogue } from './compileCatalogue';
import { BUILT_CATALOGUE_PATHS, readCatalogueContent } from './contentFiles';
import { createTestServer } from '../../test/testServer';

const content = readCatalogueContent();
const catalogue = compileCatalogue(content);

const RECIPE = {
  id: 'boiled-eggs',
  title: 'Boiled eggs',
  cuisine: 'british',
  course: 'snack',
  tags: ['standard'],
  minutes: 8,
  art: 'egg',
  ingredients: { egg: 2 },
  steps: ['Boil.'],
};

function compileRecipes(...overrides: object[]) {
  const text = stringify(overrides.map((fields) => ({ ...RECIPE, ...fields })));
  return compileCatalogue({ ...content, recipes: [{ path: 'recipes/test.yaml', text }] });
}

describe('the content', () => {
  test.each(BUILT_CATALOGUE_PATHS)('%s is current (run `npm run build:catalogue`)', (builtPath) => {
    expect(JSON.parse(readFileSync(builtPath, 'utf8')).version).toBe(catalogue.version);
  });

  test('has at least 150 breakfasts, mains and snacks', () => {
    expect(
      catalogue.meals.filter(({ course }) => course !== 'top_up').length,
    ).toBeGreaterThanOrEqual(150);
  });

  test('shares no step between recipes', () => {
    const steps = catalogue.meals.flatMap((meal) => meal.steps);

    expect(steps.filter((step, index) => steps.indexOf(step) !== index)).toEqual([]);
  });

  test.each<Partial<FoodRestrictions>>([
    { diet: 'vegetarian' },
    { allergies: ['gluten', 'milk'] },
    { diet: 'vegan', allergies: ['gluten'] },
    { diet: 'vegan', allergies: ['soy'] },
  ])('leaves %j a choice of four in every course and tag', (restrictions) => {
    const filter = createFoodFilter({ allergies: [], dislikes: [], diet: 'any', ...restrictions });
    const meals = catalogue.meals.filter((meal) => filter.isAllowed(getMealComposition(meal)));

    const counts = ['breakfast', 'main', 'snack'].flatMap((course) =>
      PLAN_TAGS.map(
        (tag) => meals.filter((meal) => meal.course === course && meal.tags.includes(tag)).length,
      ),
    );

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(4);
  });
});

describe('compileCatalogue', () => {
  test('computes nutrients from the ingredient table', () => {
    expect(compileRecipes({}).meals[0]).toMatchObject({ kcal: 143, proteinG: 12.6, fibreG: 0 });
  });

  test.each([
    ['soy-sauce', ['soy', 'gluten']],
    ['pesto', ['tree_nut', 'milk', 'egg']],
  ])('counts the hidden allergens of %s', (id, expectedAllergens) => {
    expect(compileRecipes({ ingredients: { [id]: '1 tbsp' } }).meals[0]?.allergens).toEqual(
      expectedAllergens,
    );
  });

  test('offers only servings that leave eggs whole', () => {
    expect(compileRecipes({}).meals[0]?.servingOptions).toEqual([0.5, 1, 1.5, 2, 2.5, 3]);
  });

  test('changes the version when a recipe changes', () => {
    expect(compileRecipes({ minutes: 9 }).version).not.toBe(compileRecipes({}).version);
  });

  test.each([
    [{ minutes: 'ten' }, 'minutes: '],
    [{ proteinG: 30 }, 'Unrecognized key: "proteinG"'],
    [{ ingredients: { eggz: 2 } }, 'ingredients.eggz: No valid entry'],
    [{ ingredients: { egg: '2 cups' } }, 'ingredients.egg: Must be a positive number'],
    [
      { ingredients: { egg: '1 tbsp' } },
      'ingredients.egg: ingredients.yaml has no gramsPerUnit.tbsp',
    ],
    [{ ingredients: { egg: 1.5 } }, 'ingredients.egg: Must be a whole count'],
    [{ ingredients: { rice: '5000 g' } }, 'ingredients: A snack has at most 900 kcal'],
    [
      { tags: ['gentle'], ingredients: { egg: 4 } },
      'tags: A gentle recipe has at most 12 g of fat',
    ],
    [
      { tags: ['gentle'], ingredients: { chilli: 1 } },
      'tags: A gentle recipe must not contain chilli',
    ],
  ])('names the file, recipe and field for %j', (fields, expectedMessage) => {
    expect(() => compileRecipes(fields)).toThrow(
      `recipes/test.yaml: boiled-eggs: ${expectedMessage}`,
    );
  });

  test('refuses a repeated id', () => {
    expect(() => compileRecipes({}, {})).toThrow('boiled-eggs: id: Another recipe has this id');
  });

  test('names the line of a YAML syntax error', () => {
    const recipes = [{ path: 'recipes/test.yaml', text: '- id: a\n  title: b: c\n' }];

    expect(() => compileCatalogue({ ...content, recipes })).toThrow(
      /recipes\/test.yaml: .* line 2/,
    );
  });
});

describe('GET /catalogue.json', () => {
  test('returns the catalogue, with its version as the ETag', async () => {
    const { app } = await createTestServer();

    const response = await app.inject('/catalogue.json');

    expect(response.json()).toEqual(catalogue);
    expect(response.headers.etag).toBe(`"${catalogue.version}"`);
  });

  test.each([
    [`"${catalogue.version}"`, 304],
    [`W/"${catalogue.version}"`, 304],
    ['"earlier"', 200],
  ])('answers If-None-Match %s with %d', async (entityTag, expectedStatus) => {
    const { app } = await createTestServer();

    const response = await app.inject({
      url: '/catalogue.json',
      headers: { 'if-none-match': entityTag },
    });

    expect(response.statusCode).toBe(expectedStatus);
  });
});
