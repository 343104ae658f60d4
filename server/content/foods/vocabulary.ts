import type { PortionSize, PortionUnit } from './foodRow';

// In each table, a value lists the spellings of its key, separated by commas.

/** Applied to descriptions and food names alike, so that regional spellings meet. */
export const SYNONYMS: Record<string, string> = {
  babyfood: 'baby food',
  bean: 'three bean, 3 bean, five bean, 5 bean',
  barbecue: 'bbq, barbeque, barbecued',
  boostplus: 'boost plus',
  breaded: 'crumbed',
  butter: 'buttered',
  cheese: 'cheesy, four cheese, 4 cheese, three cheese',
  ala: 'a la',
  chicken: 'poultry',
  chilli: 'chili, chile, chillies, chilies',
  chocolate: 'choc, chocolatey, chocolaty',
  coated: 'coating',
  decaf: 'decaffeinated',
  doughnut: 'donut',
  dried: 'dehydrated',
  ensureplus: 'ensure plus',
  fatfree: 'fat free, nonfat, non fat, no fat, zero fat',
  fibre: 'fiber',
  fillet: 'filet',
  flavoured: 'flavored',
  frankfurter: 'frank',
  fried: 'deep fried',
  glutenfree: 'gluten free',
  grilled: 'chargrilled, griddled, broiled',
  halfandhalf: 'half and half, half & half',
  hotdog: 'hot dog',
  icing: 'frosting',
  jam: 'jelly',
  lactosefree: 'lactose free',
  lasagne: 'lasagna',
  light: 'lite',
  lowfat: 'low fat',
  mayonnaise: 'mayo',
  meatloaf: 'meat loaf',
  milkshake: 'milk shake',
  mince: 'ground, minced',
  musketeer: '3 musketeers',
  nondairy: 'non dairy, dairy free',
  omelette: 'omelet',
  peanut: 'groundnut',
  pitta: 'pita',
  powder: 'powdered',
  prawn: 'shrimp',
  quarterpounder: 'quarter pounder',
  raw: 'uncooked',
  ready: 'ready to drink, ready to eat, ready to heat',
  reducedfat: 'reduced fat, semi skimmed, half fat',
  roast: 'roasted',
  sauteed: 'pan fried, pan seared, saute',
  savoury: 'savory',
  sevenup: '7 up',
  skimmed: 'skim',
  shop: 'burger king, taco bell, pizza hut, dairy queen, five guys, chick fil a',
  skinless: `no skin, without skin, without the skin, without its skin, skin not eaten, skin removed, skin off,
    removed the skin, no coating, without coating, without the coating, coating not eaten`,
  soya: 'soy',
  stirfry: 'stir fry, stir fried',
  sub: 'submarine, hoagie',
  sugarfree: 'sugar free, no added sugar, zero sugar, dietetic',
  tinned: 'canned',
  vegetable: 'veg, veggie, vegetarian, vegan, meatless, plant based, meat free',
  wholemeal: 'whole wheat, wholewheat, whole grain, wholegrain, whole meal',
  yogurt: 'yoghurt, yogourt',
  zero: 'triple zero',
};

/** Plurals that name a food while the singular is an adjective. */
export const INVARIANT_PLURALS = [
  'crisps',
  'tenders',
  'greens',
  'sweets',
  'frosties',
  'fries',
  'lays',
];
export const IRREGULAR_PLURALS: Record<string, string> = {
  halves: 'half',
  leaves: 'leaf',
  loaves: 'loaf',
};

export const NUMBER_WORDS: [value: number, spellings: string][] = [
  [1, 'one, single'],
  [2, 'two, couple, pair, both'],
  [3, 'three, few, trio'],
  [4, 'four, several'],
  [5, 'five'],
  [6, 'six'],
  [7, 'seven'],
  [8, 'eight'],
  [9, 'nine'],
  [10, 'ten'],
  [11, 'eleven'],
  [12, 'twelve'],
  [13, 'thirteen'],
  [14, 'fourteen'],
  [15, 'fifteen'],
  [16, 'sixteen'],
  [17, 'seventeen'],
  [18, 'eighteen'],
  [19, 'nineteen'],
  [20, 'twenty'],
  [30, 'thirty'],
  [40, 'forty'],
  [50, 'fifty'],
  [60, 'sixty'],
  [70, 'seventy'],
  [80, 'eighty'],
  [90, 'ninety'],
];

/** Words that multiply the number before them: "three quarters", "two hundred". */
export const MULTIPLIER_WORDS: [value: number, spellings: string][] = [
  [1 / 8, 'eighth'],
  [1 / 4, 'quarter'],
  [1 / 3, 'third'],
  [1 / 2, 'half'],
  [3 / 4, 'most of'],
  [2, 'footlong, foot long'],
  [12, 'dozen'],
  [100, 'hundred'],
];

export const ARTICLES = 'a, an, another';

/** Grams per unit. Millilitres count as grams, which is within 5% for drinks. */
export const MEASURE_UNITS: [grams: number, spellings: string][] = [
  [1, 'g, gr, gm, gram, gramme, ml, millilitre, milliliter, cc'],
  [10, 'cl'],
  [17, 'cubic inch'],
  [28.35, 'oz, ounce'],
  [30.5, 'fl oz, fl . oz, floz, fluid ounce, fluid oz'],
  [100, 'dl'],
  [453.6, 'lb, pound'],
  [1000, 'kg, kilo, kilogram, l, litre, liter'],
];

/** Units whose number says nothing about the amount eaten. */
export const IGNORED_UNITS =
  'layer, per, am, pm, oclock, minute, min, hour, percent, mg, kcal, cal, calorie';

export const UNIT_WORDS: Partial<Record<PortionUnit, string>> = {
  bag: 'bag',
  bar: 'bar',
  bite: 'bite, mouthful, forkful, nibble',
  bottle: 'bottle',
  bowl: 'bowl',
  can: 'can, tin',
  clove: 'clove',
  container: 'container, tube, pot, tub, carton, box',
  cup: 'cup, fist, fistful',
  each: 'link',
  fillet: 'fillet',
  glass: 'glass',
  handful: 'handful',
  jar: 'jar',
  leaf: 'leaf',
  mug: 'mug',
  packet: 'packet, pack, package, sachet, pouch, envelope',
  pat: 'pat, knob',
  patty: 'patty',
  piece: 'piece, pc, pcs, count, chunk, cluster, cube, floret',
  pinch: 'pinch, dash, sprinkle, hint, drop, tablet',
  pint: 'pint',
  plate: 'plate, plateful',
  scoop: 'scoop',
  serving: 'serving, portion, helping, order, palm size, palm sized, palmful',
  shot: 'shot',
  sip: 'sip',
  sleeve: 'sleeve',
  slice: 'slice, rasher, strip',
  spear: 'spear',
  splash: 'splash',
  square: 'square',
  stick: 'stick, stalk',
  tbsp: 'tbsp, tbs, tablespoon, spoon, spoonful, dollop',
  tsp: 'tsp, teaspoon, drizzle, touch',
  wedge: 'wedge',
};

export const SIZE_WORDS: Record<PortionSize, string> = {
  mini: 'mini, miniature, tiny, personal, bite size, bite sized, cocktail size, cocktail sized, fun size, fun sized',
  small: 'small, little, side, thin, kids, snack size',
  medium: 'medium, grande',
  large: 'large, big, huge, jumbo, extra large, thick, king size, venti',
};

/** How a phrase relates to the one before it. */
export const CONNECTORS = {
  list: 'and, &, +, n, plus',
  with: `with, w, on, in, over, from, topped with, covered in, covered with, served with, served on,
    smothered in, tossed in, tossed with, wrapped in, poured over, layered with, tucked into, nestled in, coated in, cooked in, cooked with`,
  ingredient: `made with, made from, made of, filled with, stuffed with, loaded with, packed with,
    prepared with, prepared from, blended with, blending, mixed with, combined with, seasoned with, flavored with,
    flavoured with, crafted with, crafted from, containing, including, featuring, consisting of,
    bursting with, infused with, enriched with, complete with, rich in, combining, that combines, that combined, which combines, that included,
    which included, that includes`,
  without: `no, not, without, minus, sans, hold the, skipped, skip, except, instead of, free of,
    other than, didnt eat, didnt have, doesnt include, left the`,
  alternative: 'or, known as, specifically',
  remark: 'which, that, to, its',
  separate: `i, we, had, ate, for, as, at, by, during, while, then, but, also, after,
    before, alongside, along with, paired with, together with, washed down with, down with,
    consisted of, included, featured, was, were, is`,
} as const;

/** Words that do not identify a food by themselves, and are not reported when left over. */
export const FILLER_WORDS =
  `100% about accompanied accompany add added adding addition afternoon again
  all almost along amount any anyway approx approximately around assorted baked balance based be beautifully
  been beverage bit blended boiled boiling boneless bought break breakfast brewed brought brunch burst cafe
  cafeteria caffeine called canteen chilled chopped chose classic cold combination combined come comfort
  comforting commercial complement complemented complete convenient cooked cooking cozy craving creamy crisp
  crispy crunch crunchy day decadent decided delectable delicious deliciously delight delightful diced dinner
  dish drank dressed drink each eat eaten eating energy enhance enhanced enjoy enjoyed enjoying enriched
  evening extra fast favorite favourite feasted filling finish finished flavor flavorful flavour flavoured
  fluffy food fortified free fresh freshly fried frozen fully generous generously get give go going good got
  grabbed grated great grilled have having healthy heat hearty home homemade hot hydrated ideal indulged
  indulgent indulging individual into it its juicy just keep kick kicked kickstart known last later leftover
  light lightly like lot lovely lunch lunchtime made main make making maybe me meal measuring melted mid
  midday mixed more morning much munched munching my myself nice nicely night now nutritious of off only opted
  option organic other our out own paired peeled perfect perfection perfectly pick place plain poached prepared
  product quick quite raw ready real really recipe refreshing regular relished restaurant rich ripe roast
  roughly salted satisfy satisfying sauteed savored savoring savoured savoury school seasoned served sharp shop
  shredded simple simply sipped sipping size sized skin skinless sliced smooth snack snacked snacking so soft
  some something spicy spread start started steamed steaming store style succulent supper sweet sweeten
  sweetened sweetness takeaway takeout tangy taste tasty tender the their them there these they thing this
  those time toasted today together tonight too took top total treat treated type unsalted unsweetened up
  usual variety various very vibrant warm warmed wash washed weighing well went what when whole wholesome
  wonderful wonderfully work x yesterday yummy zesty dia diameter long covered dessert down filled topped accompaniment bakery boost bring calcium chewy cool cooling creaminess crafted
  creating dove duo either every experience feast freshness fruity garnished giant goodness hit hydrating
  including invigorating irresistible lean mouthwatering natural nourishing offered offering perfected
  provided providing quench refreshed richness right spot substantial texture thirst through unique
  blend condiment packed popped prepackaged crust decaf dry fat fizzy frosted hard keeping kellogg mix quaker relishing tinned vitamin way`.split(
    /\s+/,
  );

/** A food word before one of these qualifies another food: "chocolate-covered", "orange drink". */
export const QUALIFIER_SUFFIXES = [
  'based',
  'beverage',
  'covered',
  'drink',
  'filled',
  'flavoured',
  'glazed',
  'stuffed',
  'topped',
];

/** A food word before one of these describes a taste or an occasion: "a sugar rush", "a nutty twist". */
export const DESCRIPTIVE_NOUNS =
  `aroma based boost combination combo craving delight duo experience finish
  fix flavor flavour goodness hit indulgence kick lover note rush sweetness taste texture touch twist`.split(
    /\s+/,
  );

/** A weight in a phrase with one of these covers all the foods that follow: "a 300 g dish of pork, rice and peas". */
export const MIXTURE_NOUNS = ['combination', 'dish', 'medley', 'mix', 'mixture'];

/** What a food is cooked or packed in. With no amount, far less than a serving of it is eaten. */
export const COOKING_MEDIA = ['butter', 'ghee', 'lard', 'margarine', 'oil', 'water'];

export const UNCOOKED_TERMS = ['dry', 'raw'];
