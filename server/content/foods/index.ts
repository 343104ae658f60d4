import { CONDIMENTS_TABLE } from './condiments';
import { DAIRY_TABLE } from './dairy';
import { DISHES_TABLE } from './dishes';
import { DRINKS_TABLE } from './drinks';
import { EGGS_TABLE } from './eggs';
import type { FoodTable } from './foodRow';
import { FRUIT_TABLE } from './fruit';
import { GRAINS_TABLE } from './grains';
import { MEAT_TABLE } from './meat';
import { PLANT_PROTEINS_TABLE } from './plantProteins';
import { PROTEIN_PRODUCTS_TABLE } from './proteinProducts';
import { SANDWICHES_TABLE } from './sandwiches';
import { SEAFOOD_TABLE } from './seafood';
import { SNACKS_TABLE } from './snacks';
import { SWEETS_TABLE } from './sweets';
import { TAKEAWAYS_TABLE } from './takeaways';
import { VEGETABLES_TABLE } from './vegetables';

/** Where two foods match equally well, the earlier row wins. */
export const EVERYDAY_FOOD_TABLES: FoodTable[] = [
  DAIRY_TABLE,
  PROTEIN_PRODUCTS_TABLE,
  EGGS_TABLE,
  MEAT_TABLE,
  SEAFOOD_TABLE,
  PLANT_PROTEINS_TABLE,
  GRAINS_TABLE,
  FRUIT_TABLE,
  VEGETABLES_TABLE,
  SANDWICHES_TABLE,
  TAKEAWAYS_TABLE,
  DISHES_TABLE,
  SNACKS_TABLE,
  SWEETS_TABLE,
  CONDIMENTS_TABLE,
  DRINKS_TABLE,
];
