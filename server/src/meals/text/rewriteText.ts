import { IDIOMS } from '../../../content/foods/idioms';
import { COOKING_MEDIA } from '../../../content/foods/vocabulary';

/** `6"`, `10 inches`, `2-1/2" x 4"`, `11 to 12 cm` */
const DIMENSION_PATTERN = /\d[\d./-]{0,8}(?: to \d{1,3})?[ -]?(?:["”″]|(?:inch|inches|cm)\b)/gi;
/** `7:30`, `at 8` */
const CLOCK_TIME_PATTERN = /\b\d{1,2}:\d\d\b|\bat \d{1,2}(?=\s*(?:$|[,.](?!\d)|(?:i|and)\b))/gi;
/** The lean-to-fat ratio of mince: `90/10` */
const LEAN_RATIO_PATTERN = /\b[7-9]\d\/\d\d?\b/g;
/** `2-3`, `2 to 3` or `2 or 3`, but not `1-1/2` */
const RANGE_PATTERN = /(?<![\d./])(\d{1,4})(?:[-–]| to | or )(\d{1,4})(?![\d/])/g;

/** The full stop of `Dr. Pepper` does not end a sentence. */
const ABBREVIATION_PATTERN = /\b(dr|mrs?|jr|st|oz|tbsp|tsp|lb)\./gi;

/** `fried in olive oil`, `packed in water` */
const COOKING_MEDIUM_PATTERN = new RegExp(
  String.raw`\b(baked|boiled|canned|cooked|fried|grilled|packed|popped|roasted|saut[eé]ed|scrambled|steamed) (?:in|with)(?= (?:\w+ )?(?:${COOKING_MEDIA.join('|')})\b)`,
  'gi',
);

/** Removes the numbers that are not amounts, replaces a range with its middle, and expands idioms. */
export function rewriteText(text: string): string {
  const plainText = text
    .replace(ABBREVIATION_PATTERN, '$1')
    .replace(DIMENSION_PATTERN, ' ')
    .replace(CLOCK_TIME_PATTERN, ' ')
    .replace(LEAN_RATIO_PATTERN, ' ')
    .replace(COOKING_MEDIUM_PATTERN, '$1 prepared with')
    .replace(RANGE_PATTERN, (_range, low, high) => String((Number(low) + Number(high)) / 2));
  return IDIOMS.reduce((result, idiom) => result.replace(...idiom), plainText);
}
