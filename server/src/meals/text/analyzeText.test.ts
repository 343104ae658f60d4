import { MAX_MEAL_ITEM_COUNT, RANGES, sumBy } from '@evenweek/domain';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { analyzeText } from './analyzeText';
import { getFoodIndex } from '../foods/foodIndex';
import { analysisSchema } from '../schemas';

function listNames(text: string): string[] {
  return analyzeText(text).items.map(({ name }) => name);
}

function listGrams(text: string): number[] {
  return analyzeText(text).items.map(({ grams }) => grams);
}

beforeAll(() => void getFoodIndex());

describe('amounts', () => {
  it.each([
    ['two eggs', 100],
    ['eggs x3', 150],
    ['half a dozen eggs', 300],
    ['eggs', 100],
    ['twenty five almonds', 30],
    ['half a chicken breast', 60],
    ['½ avocado', 75],
    ['1 1/2 cups of rice', 237],
    ['a cup and a half of rice', 237],
    ['one and a half cups rice', 237],
    ['three quarters of a cup of oats', 60],
    ['150g skyr', 150],
    ['skyr (150 g)', 150],
    ['skyr, 150 grams', 150],
    ['two 150 g pots of skyr', 300],
    ['0,5 l milk', 500],
    ['1,000 ml water', 1000],
    ['6 oz salmon', 170],
    ['an ounce of cheddar', 28],
    ['2 tbsp peanut butter', 32],
    ['two cheese slices', 42],
    ['a scoop of whey', 30],
    ['a large cookie', 45],
    ['a cup of hot, sweet tea', 240],
    ['a few bites of lasagne', 45],
    ['a burrito, ate half', 110],
    ['3 egg omelette', 180],
    ['150 chicken', 150],
    ['2-3 eggs', 125],
    ['1-1/2 cups of rice', 237],
    ['a 6" turkey sub', 160],
    ['two 8 inch tortillas', 90],
    ['a 90/10 beef patty', 85],
    ['a slice of 7 layer cake', 175],
    ['an order of 4 chicken tenders', 200],
    ['a large fries', 180],
    ['toast at 8', 25],
    ['1/2 c cottage cheese', 105],
    ['2 T peanut butter', 32],
    ['ten tater tots', 90],
    ['a footlong turkey sub', 320],
    ['a pudding cup', 110],
    ['a can of chilli with beans', 400],
    ['a piece of Twix', 12],
  ])('reads "%s" as %d g', (text, expectedGrams) => {
    expect(listGrams(text)).toEqual([expectedGrams]);
  });

  it('gives each of several foods its own trailing weight', () => {
    expect(listGrams('chicken 150g rice 100g')).toEqual([150, 100]);
  });

  it('divides the weight of a mixture among its foods', () => {
    expect(listGrams('490 g of prawns and noodles')).toEqual([170, 320]);
  });

  it('divides the weight of a dish among its listed foods', () => {
    const grams = listGrams('300 g of a dish of pork, potatoes and peas');

    expect(sumBy(grams, (weight) => weight)).toBeCloseTo(300, -1);
  });

  it('assumes a teaspoon of cooking fat', () => {
    expect(listGrams('steak cooked in butter')[1]).toBe(4.7);
  });

  it('assumes a splash of milk in coffee', () => {
    expect(listGrams('coffee with milk')[1]).toBe(30);
  });

  it('does not take a time of day for an amount', () => {
    expect(listGrams('at 8 am a banana')).toEqual(listGrams('a banana'));
  });

  it('omits a food whose amount is zero', () => {
    expect(listNames('0 eggs and toast')).toEqual(['Toast']);
  });

  it('caps an absurd amount at the largest weight that can be saved', () => {
    expect(listGrams('99999 kg rice')).toEqual([RANGES.foodGrams.maximum]);
  });
});

describe('foods', () => {
  it.each([
    ['two eggs and toast', ['Egg', 'Toast']],
    ['mac and cheese', ['Macaroni cheese']],
    ['a ham and cheese sandwich and an apple', ['Ham and cheese sandwich', 'Apple']],
    ['spaghetti with meatballs', ['Spaghetti and meatballs']],
    ['sweet and sour chicken with fried rice', ['Sweet and sour chicken', 'Fried rice']],
    ['fish and chips', ['Fried cod', 'Fries']],
    ['cheese and crackers', ['Cheese', 'Crackers']],
    ['banana and bread', ['Banana', 'Bread']],
    ['a turkey sandwich with lettuce on rye bread', ['Turkey sandwich']],
    ['chicken rice broccoli', ['Chicken', 'Rice', 'Broccoli']],
    ['chocolate milk', ['Chocolate milk']],
    ['milk chocolate', ['Chocolate']],
    ['chocolate protein shake', ['Protein shake']],
    ['zucchini, eggplant, shrimp', ['Courgette', 'Aubergine', 'Prawns']],
    ['greek yoghurt', ['Greek yogurt']],
    ['For breakfast I had a sandwich', ['Sandwich']],
    ['a crisp apple', ['Apple']],
    ['a chicken and mushroom pie', ['Chicken pie']],
    ['30 g whey made with milk', ['Whey protein powder', 'Milk']],
    ['a cookie for a sugar rush', ['Cookie']],
    ['a mocha, a lovely hot coffee', ['Mocha']],
    ['a beer, a coffee', ['Beer', 'Coffee']],
    ['a can of Dr. Pepper', ['Dr Pepper']],
    ['a glass of V8', ['Vegetable juice']],
    ['a Coke Zero', ['Diet cola']],
    ['a Quest bar, a banana', ['Protein bar', 'Banana']],
    ['a Twix, a caramel cookie with chocolate', ['Twix']],
    ['a Twix, a sugar cookie and a banana', ['Twix', 'Sugar cookie', 'Banana']],
    ['a cheeseburger with a side salad', ['Cheeseburger', 'Salad']],
    ['a cheeseburger with two patties on a bun', ['Double cheeseburger']],
    ['a turkey sandwich with garlic bread', ['Turkey sandwich', 'Garlic bread']],
    ['a cup of peanut butter', ['Peanut butter']],
    ['chicken thigh, no skin', ['Skinless chicken thigh']],
    ['scrambled eggs made with butter', ['Scrambled egg']],
    ['tuna packed in water', ['Tuna']],
    ['toast, 2 slices of toast', ['Toast']],
    ['50 g dry quinoa', ['Quinoa, uncooked']],
    ['a cup of raw teff', ['Teff, uncooked']],
    ['beans made from dried', ['Beans']],
    ['tuna fish', ['Tuna']],
    ['chicken or turkey soup', ['Chicken soup']],
    ['a smoothie made with 200 ml milk and a banana', ['Milk', 'Banana']],
  ])('finds in "%s" %j', (text, expectedNames) => {
    expect(listNames(text)).toEqual(expectedNames);
  });

  it.each([
    ['chiken', 'Chicken'],
    ['brocoli', 'Broccoli'],
    ['protien shake', 'Protein shake'],
    ['avacado', 'Avocado'],
  ])('corrects "%s" to %s', (text, expectedName) => {
    expect(listNames(text)).toEqual([expectedName]);
  });

  it('does not correct an English word into a food', () => {
    expect(listNames('soap')).toEqual([]);
  });

  it('does not take an English word for a brand', () => {
    expect(listNames('gentle')).toEqual([]);
  });

  it('gives a Premier Protein shake about the 30 g of protein on its label', () => {
    expect(analyzeText('a premier protein shake').items[0]?.proteinG).toBeCloseTo(30, -1);
  });

  it('takes rice as cooked', () => {
    expect(analyzeText('100 g rice').items[0]?.kcal).toBe(129);
  });

  it('takes rice as dry when told so', () => {
    expect(analyzeText('100 g uncooked rice').items[0]?.kcal).toBe(360);
  });

  it('falls back to the USDA long tail', () => {
    expect(listNames('chicken gizzards')[0]).toMatch(/gizzard.*cooked/);
  });

  it('reports unknown fibre as null', () => {
    expect(analyzeText('tempeh').items[0]?.fibreG).toBeNull();
  });
});

describe('exclusions', () => {
  it('does not log what the member went without', () => {
    expect(listNames('an omelette, no cheese or ham')).toEqual(['Omelette']);
  });

  it('subtracts the cheese from a cheeseburger with no cheese', () => {
    const [withCheese] = analyzeText('cheeseburger').items;

    const [withoutCheese] = analyzeText('cheeseburger no cheese').items;

    expect(withoutCheese?.kcal).toBeCloseTo((withCheese?.kcal ?? 0) - 71, -1);
  });

  it.each([
    ['big mac', 'no sauce'],
    ['BLT', 'without bacon'],
    ['pepperoni pizza', 'no cheese'],
    ['tuna salad', 'hold the mayo'],
    ['chicken burrito', 'no tortilla'],
    ['egg mcmuffin', 'no muffin'],
  ])('lowers the energy of "%s" for "%s"', (dish, exclusion) => {
    const [wholeDish] = analyzeText(dish).items;

    const [reducedDish] = analyzeText(`${dish} ${exclusion}`).items;

    expect(reducedDish?.kcal).toBeLessThan(wholeDish?.kcal ?? 0);
  });

  it('subtracts each of several parts', () => {
    expect(listNames('cobb salad no bacon no egg')).toEqual(['Cobb salad, no bacon, no egg']);
  });

  it('subtracts nothing for a part that the dish lacks', () => {
    expect(analyzeText('turkey sandwich, no mayo')).toEqual(analyzeText('turkey sandwich'));
  });

  it('logs a food that follows an exclusion', () => {
    expect(listNames('burger, no bun, and a diet coke')).toEqual(['Burger, no bun', 'Diet cola']);
  });
});

describe('unmatched words', () => {
  it('returns an unknown food as it was typed', () => {
    expect(analyzeText('toast with Zorblax').unmatchedPhrases).toEqual(['Zorblax']);
  });

  it('returns an unknown word beside a known food', () => {
    expect(analyzeText('zorblax chicken').unmatchedPhrases).toEqual(['zorblax']);
  });

  it('does not report the words of an ordinary sentence', () => {
    expect(analyzeText('For lunch I had a lovely apple').unmatchedPhrases).toEqual([]);
  });

  it('finds no food in text that names none', () => {
    expect(analyzeText('I went for a long walk').items).toEqual([]);
  });

  it('reports the foods beyond the limit of a meal', () => {
    const analysis = analyzeText(`${'1 egg, '.repeat(MAX_MEAL_ITEM_COUNT)} 1 apple`);

    expect(analysis.unmatchedPhrases).toEqual(['Apple']);
  });
});

it('returns a valid analysis for any text', () => {
  const vocabulary =
    'a half 2 0 1/3 1e9 9999999999999999999999 g cup of and with no or , . egg cheese burger bun large constructor __proto__';
  const word = fc.oneof(fc.constantFrom(...vocabulary.split(' ')), fc.string({ unit: 'grapheme' }));

  fc.assert(
    fc.property(fc.array(word, { maxLength: 20 }), (words) => {
      analysisSchema.parse(analyzeText(words.join(' ')));
    }),
    { seed: 6, numRuns: 500 },
  );
});
