import type { Allergen } from './foodOptions';

// Every term is in the form that `normalizeFoodName` returns: lower case, with singular words.

/** Words around a typed food that do not identify it: "no raw onions", "lactose intolerant". */
export const FILLER_WORDS = (
  'a all allergic allergy am an any anything avoid cooked dislike dont eat food free fresh hate ' +
  'i im intolerance intolerant kind like no not of product raw sensitivity severe the to very with'
).split(' ');

/** Words that are too general to match by themselves when they are part of a typed allergy. */
export const GENERIC_WORDS = (
  'baby black brown dried flour fruit green ground juice leaf meat oil paste powder protein red ' +
  'sauce seed sweet tinned water white whole'
).split(' ');

/**
 * Foods that no other table in this file names. A typo is corrected towards these, and none of them
 * is itself taken for a typo.
 */
export const OTHER_FOOD_WORDS = (
  'alcohol anise apple artichoke asparagus balsamic banana basil beansprout beer broccoli ' +
  'buckwheat bulgur cabbage caper cardamom carrot cauliflower chard chestnut chia cinnamon clove ' +
  'coffee couscous cream cucumber cumin date dill fennel fenugreek fig gelatin gelatine ginger ' +
  'goat grape hemp honey kale kefir lamb latex lemongrass lettuce liver mango maple mayonnaise ' +
  'melon mint miso noodle nutmeg okra oregano papaya parsley parsnip pear pesto pickle pine ' +
  'pineapple pollen pomegranate poppy pumpkin quinoa radish raisin rhubarb rice rosemary sage ' +
  'salt seitan sour soup spinach sprout sugar sunflower tamari tea tempeh thyme tortilla ' +
  'turmeric turnip vanilla vinegar watermelon wine yeast'
).split(' ');

/** Each row lists the names of one food. */
export const SYNONYMS: readonly (readonly string[])[] = [
  ['aubergine', 'eggplant', 'brinjal'],
  ['avocado', 'guacamole'],
  ['beetroot', 'beet'],
  ['broad bean', 'fava', 'fava bean'],
  ['butter bean', 'lima bean'],
  ['chickpea', 'garbanzo', 'garbanzo bean', 'chick pea', 'chana', 'gram flour', 'hummus'],
  ['chilli', 'chili', 'chile', 'chily', 'chilly', 'jalapeno', 'chipotle', 'cayenne'],
  ['coriander', 'cilantro'],
  ['corn', 'sweetcorn', 'maize', 'cornflour', 'polenta', 'popcorn'],
  ['courgette', 'zucchini'],
  ['kiwi', 'kiwifruit', 'kiwi fruit'],
  ['linseed', 'flax', 'flaxseed'],
  ['mayonnaise', 'mayo'],
  ['mushroom', 'shiitake', 'fungi', 'porcini'],
  ['oat', 'oatmeal', 'porridge', 'oatcake'],
  ['pak choi', 'bok choy', 'bok choi', 'pak choy'],
  ['pepper', 'bell pepper', 'capsicum'],
  ['pitta', 'pita'],
  ['prawn', 'shrimp'],
  ['rapeseed', 'canola', 'rapeseed oil', 'canola oil'],
  ['rocket', 'arugula'],
  ['seaweed', 'nori', 'wakame'],
  ['soya', 'soy'],
  ['spring onion', 'scallion', 'green onion'],
  ['squash', 'butternut'],
  ['tofu', 'bean curd'],
  ['yogurt', 'yoghurt', 'skyr'],
];

/** General terms, with the foods that each covers. */
export const FOOD_GROUPS: Readonly<Record<string, readonly string[]>> = {
  allium: ['onion', 'garlic', 'leek', 'chive'],
  'alpha gal': ['red meat'],
  bean: ['edamame'],
  beef: ['steak', 'veal', 'brisket'],
  berry: ['blueberry', 'strawberry', 'raspberry', 'blackberry', 'cranberry'],
  bread: ['pitta', 'toast', 'bagel', 'muffin', 'breadcrumb', 'chapati', 'naan'],
  cheese: ['feta', 'cheddar', 'mozzarella', 'parmesan', 'ricotta', 'paneer', 'halloumi', 'quark'],
  chocolate: ['cocoa'],
  citrus: ['lemon', 'lime', 'orange', 'grapefruit', 'clementine'],
  fruit: [
    'apple',
    'banana',
    'berry',
    'citrus',
    'date',
    'grape',
    'kiwi',
    'mango',
    'melon',
    'pear',
    'pineapple',
    'stone fruit',
  ],
  legume: ['bean', 'lentil', 'chickpea', 'pea', 'peanut', 'soya'],
  meat: ['red meat', 'poultry'],
  nightshade: ['tomato', 'potato', 'aubergine', 'pepper', 'chilli', 'paprika'],
  onion: ['shallot'],
  orange: ['clementine'],
  pasta: ['spaghetti', 'orzo', 'macaroni', 'penne', 'lasagne'],
  pork: ['bacon', 'ham', 'chorizo', 'sausage', 'prosciutto', 'salami', 'gammon'],
  poultry: ['chicken', 'turkey', 'duck'],
  pulse: ['bean', 'lentil', 'chickpea', 'pea'],
  'red meat': ['beef', 'lamb', 'pork'],
  seed: ['sesame', 'linseed', 'sunflower'],
  spicy: ['chilli', 'curry', 'harissa'],
  'stone fruit': ['peach', 'apricot', 'cherry', 'plum', 'prune'],
  tomato: ['passata', 'salsa', 'ketchup'],
};

const SHELLFISH: readonly Allergen[] = ['crustacean', 'mollusc'];

/** Terms that name a whole allergen, whether typed as an allergy or as a dislike. */
export const ALLERGEN_TERMS: Readonly<Record<string, readonly Allergen[]>> = {
  celery: ['celery'],
  crustacean: ['crustacean'],
  dairy: ['milk'],
  egg: ['egg'],
  fish: ['fish'],
  gluten: ['gluten'],
  lupin: ['lupin'],
  mollusc: ['mollusc'],
  mollusk: ['mollusc'],
  mustard: ['mustard'],
  nut: ['peanut', 'tree_nut'],
  peanut: ['peanut'],
  seafood: ['fish', ...SHELLFISH],
  'sea food': ['fish', ...SHELLFISH],
  sesame: ['sesame'],
  shellfish: SHELLFISH,
  'shell fish': SHELLFISH,
  soya: ['soy'],
  sulfite: ['sulphite'],
  sulphite: ['sulphite'],
  'tree nut': ['tree_nut'],
  wheat: ['gluten'],
};

/** An allergy to one of these excludes its whole allergen. A dislike excludes only the food. */
export const ALLERGEN_SOURCES: Readonly<Partial<Record<Allergen, readonly string[]>>> = {
  celery: ['celeriac'],
  crustacean: ['prawn', 'crab', 'lobster', 'crayfish', 'scampi', 'langoustine'],
  fish: ['salmon', 'tuna', 'cod', 'haddock', 'mackerel', 'sardine', 'anchovy', 'trout'],
  gluten: ['barley', 'rye', 'spelt', 'coeliac', 'celiac'],
  milk: ['milk', 'lactose', 'casein', 'whey', 'cheese', 'yogurt'],
  mollusc: ['mussel', 'oyster', 'clam', 'scallop', 'squid', 'calamari', 'octopus'],
  lupin: ['lupini'],
  peanut: ['groundnut', 'arachis'],
  sesame: ['tahini'],
  soy: ['soybean', 'tofu', 'edamame'],
  tree_nut: ['almond', 'walnut', 'cashew', 'hazelnut', 'pecan', 'pistachio', 'macadamia'],
};

/** An allergy to the key also excludes these allergens, to which it is known to cross-react. */
export const CROSS_REACTIVE_ALLERGENS: Readonly<Partial<Record<Allergen, readonly Allergen[]>>> = {
  peanut: ['lupin'],
};

/** Foods that share a word with a dislike but not its taste. Allergies get no such exemption. */
export const DISLIKE_EXEMPTIONS: Readonly<Record<string, readonly string[]>> = {
  butter: ['butter bean', 'peanut butter', 'almond butter'],
  cherry: ['cherry tomato'],
  milk: ['coconut milk', 'soya milk', 'almond milk', 'oat milk'],
  olive: ['olive oil'],
  pea: ['pea protein'],
  pepper: ['black pepper'],
  potato: ['sweet potato'],
};
