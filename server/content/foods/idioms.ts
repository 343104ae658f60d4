/** Set meals, idioms and shorthand, rewritten in plain words before analysis. */
export const IDIOMS: [pattern: RegExp, replacement: string][] = [
  [/\bfish (and|&|n) chips\b/gi, 'fried cod and chips'],
  [/(?<!baked )\bbeans on toast\b/gi, 'baked beans on toast'],
  [/\b(bag|packet) of chips\b/gi, '$1 of crisps'],
  [/\bchips (and|&) (salsa|guac\w*)\b/gi, 'tortilla chips and $2'],
  [
    /\b(a )?(full english( breakfast)?|fry[- ]up)\b/gi,
    'fried egg, bacon, sausage, baked beans, toast',
  ],
  [/\b(a )?(roast dinner|sunday roast)\b/gi, 'roast chicken, roast potatoes, carrots, gravy'],
  [/\btoad in the hole\b/gi, '2 sausages, 2 yorkshire puddings'],
  [/\blunchables?( with)?\b/gi, 'deli ham, american cheese, crackers,'],
  // The number of patties chooses the burger; they are not further food.
  [
    /\b(?:double )?((?:bacon )?\w*burger) with (?:two|2) (?:\w+ ){0,2}patties\b/gi,
    'double $1 with',
  ],
  [/(burger) with (?:a|one|1) (?:\w+ ){0,2}patty\b/gi, '$1 with'],
  // After a brand, "zero" is part of its name: "Coke Zero".
  [/(?<=^|, |\band |\bhad )zero\b(?! (?:sugar|fat|cal))/gi, '0'],
  // Case-sensitive: in recipes "T" is a tablespoon and "t" a teaspoon.
  [/(?<=\d ?)T(?= )/g, ' tbsp'],
  [/(?<=\d ?)t(?= )/g, ' tsp'],
  [/(?<=[\d¼-¾] ?)c(?= )/gi, ' cup'],
  // Beans that are "made from dried" are eaten cooked.
  [/\bfrom (dried|dry)(?= *(?:$|[,.]|with|and\b))/gi, 'cooked'],
];
