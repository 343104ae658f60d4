import type { FoodTable } from './foodRow';

// prettier-ignore
export const PROTEIN_PRODUCTS_TABLE: FoodTable = {
  shakes: [
    ['Protein shake', ['protein drink', 'high protein shake', 'whey shake'], '95120010', 61, 6.6, 0.4, { serving: 330, cup: 256, bottle: 330, each: 330 }],
    ['Premier Protein shake', ['premier protein', 'core power', 'fairlife shake', 'light protein shake', 'fairlife protein shake', 'premier shake', 'protein coffee', 'fairlife core power'], '01314', 54, 9.5, 0.2, { serving: 330, cup: 248, bottle: 330, each: 330 }],
    ['Meal replacement shake', ['nutritional drink', 'nutritional shake', 'huel', 'soylent', 'liquid supplement', 'nutrition shake'], '95120000', 105, 3.8, 0, { serving: 248, cup: 248, can: 372, bottle: 248 }],
    ['Ensure', ['ensure shake', 'fortisip'], '95103000', 105, 3.8, 0, { serving: 252, cup: 252, bottle: 252 }],
    ['Ensure Plus', [], '95103010', 141, 5.2, 0, { serving: 252, cup: 252, can: 252, bottle: 252 }],
    ['Boost drink', ['boost shake'], '95101000', 101, 4.2, 1.3, { serving: 256, cup: 256, bottle: 256 }],
    ['Glucerna', [], '95104000', 88, 4.4, 2.2, { serving: 248, can: 248, bottle: 248, cup: 248 }],
    ['Muscle Milk', [], '95106000', 52, 5.9, 0.2, { serving: 352, cup: 256, bottle: 448 }],
    ['SlimFast shake', ['slimfast', 'slim fast'], '95110000', 57, 3.3, 1.6, { serving: 341, cup: 248, can: 341 }],
    ['Instant breakfast drink', ['carnation breakfast'], '95102000', 92, 5.5, 0.1, { serving: 341, cup: 248, bottle: 341 }],
    ['Protein smoothie', [], '11553120', 79, 7.3, 1.1, { serving: 324, cup: 216, small: 540, medium: 864, large: 1080 }],
    ['PediaSure', [], '11710801', 99, 2.9, 0, { serving: 248, bottle: 248, cup: 248 }],
    ['Boost Plus', [], '95101010', 138, 5.4, 1.2, { serving: 256, cup: 256, bottle: 256 }],
  ],
  powders: [
    ['Whey protein powder', ['whey', 'whey protein', 'protein powder', 'casein'], '95230000', 352, 78.1, 3.1, { serving: 30, tbsp: 13, scoop: 30 }],
    ['Whey isolate', ['clear whey', 'isopure', 'whey protein isolate'], '16122', 335, 88.3, 0, { serving: 30, tbsp: 7, packet: 30, scoop: 30 }],
    ['Plant protein powder', ['pea protein', 'soya protein', 'vegan protein powder', 'soya protein powder', 'pea protein powder'], '95230010', 388, 55.6, 6.7, { serving: 30, tbsp: 18, scoop: 30 }],
    ['Collagen powder', ['collagen', 'collagen peptides'], '19177', 335, 85.6, 0, { serving: 10, scoop: 10, tbsp: 7 }],
    ['Meal replacement powder', ['nutritional powder', 'breakfast powder'], '95220000', 353, 19.9, 0.4, { serving: 34, scoop: 34 }],
  ],
  bars: [
    ['Protein bar', ['quest bar', 'grenade bar', 'barebells', 'high protein bar', 'rxbar', 'quest protein bar'], '53720610', 412, 30.3, 7.3, { serving: 60, bar: 60, each: 60 }],
    ['Meal replacement bar', ['nutrition bar', 'energy bar'], '53729000', 386, 22.4, 4.7, { serving: 34, bar: 34, each: 34 }],
    ['Clif Bar', [], '53720200', 346, 14.7, 7.4, { serving: 68, mini: 28, bar: 68, each: 68 }],
    ['PowerBar', [], '53720300', 363, 14.2, 5.7, { serving: 68, bar: 68, each: 68 }],
    ['Cereal bar', ['granola bar', 'muesli bar', 'snack bar'], '53712100', 471, 10.1, 5.3, { serving: 43, mini: 18, bar: 43, each: 43 }],
    ['Chewy granola bar', ['quaker granola bar', 'quaker chewy granola bar', 'chewy cereal bar'], '53711000', 418, 5.7, 3.8, { serving: 24, bar: 24, each: 24 }],
    ['Crunchy granola bar', ['nature valley', 'nature valley granola bar'], '53710906', 471, 10.1, 5.3, { serving: 21, packet: 42, bar: 21, each: 21 }],
    ['Chocolate granola bar', [], '53714200', 480, 7.5, 3.2, { serving: 35, cup: 117, bar: 35, each: 35 }],
    ['Fruit and nut bar', ['kind bar', 'nut bar', 'larabar'], '53710810', 502, 13.9, 5.8, { serving: 40, bar: 40, each: 40 }],
    ['Fibre bar', ['fibre one bar'], '53710400', 389, 5, 22.5, { serving: 40, bar: 40, each: 40 }],
    ['Nutri-Grain bar', ['breakfast bar', 'nutri grain cereal bar', 'nutrigrain bar'], '53710500', 365, 4.2, 3, { serving: 37, each: 37 }],
    ['Special K bar', [], '53710700', 409, 9.1, 1.8, { serving: 23, bar: 23, each: 23 }],
    ['Flapjack', ['oat bar'], '53712000', 389, 6.7, 4.6, { serving: 60, bar: 60, each: 60 }],
    ['Low-fat granola bar', ['low fat cereal bar'], '53712200', 408, 4.2, 4.2, { serving: 24, bar: 24, each: 24 }],
    ['Milk and cereal bar', [], '53710600', 413, 6.5, 0.4, { serving: 40, bar: 40, each: 40 }],
  ],
};
