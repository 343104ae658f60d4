const IRREGULAR_BASE_FORMS = new Map(
  `ate:eat eaten:eat bled:bleed bought:buy broke:break broken:break brought:bring came:come
  children:child did:do does:do doing:do done:do drank:drink drunk:drink dying:die fell:fall
  fallen:fall feet:foot felt:feel forgot:forget forgotten:forget found:find froze:freeze
  frozen:freeze gave:give given:give goes:go going:go gone:go went:go got:get gotten:get had:have
  has:have held:hold kept:keep lost:lose made:make ran:run said:say slept:sleep stuck:stick
  swelled:swell swollen:swell taken:take took:take teeth:tooth thought:think threw:throw
  thrown:throw told:tell used:use using:use woke:wake woken:wake upped:up upping:up am:be is:be
  are:be was:be were:be been:be being:be`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

const MINIMUM_STEM_LENGTH = 3;

function removeSuffix(word: string): string[] {
  if (/(ies|ied)$/.test(word)) return [`${word.slice(0, -3)}y`, word.slice(0, -1)];
  if (/ie(r|st)$/.test(word)) return [word.replace(/ie(r|st)$/, 'y')];
  if (/(s|x|z|ch|sh|o)es$/.test(word)) return [word.slice(0, -2), word.slice(0, -1)];
  if (/[^s]s$/.test(word)) return [word.slice(0, -1)];
  const stem = word.replace(/(ing|ed)$/, '');
  if (stem === word || stem.length < MINIMUM_STEM_LENGTH) return [];
  return [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
}

/** Returns `word` and every base form that it could be an inflection of. Some candidates are not words. */
export function listBaseForms(word: string): string[] {
  const irregularForm = IRREGULAR_BASE_FORMS.get(word);
  if (irregularForm) return [word, irregularForm];
  return [word, ...removeSuffix(word).filter((stem) => stem.length >= MINIMUM_STEM_LENGTH)];
}

/** Returns `word` with its regular inflections. Some candidates are not words. */
export function listInflections(word: string): string[] {
  const stem = word.replace(/e$/, '');
  const doubledStem = word.replace(/([^aeiou][aeiou])([bdgmnpt])$/, '$1$2$2');
  return [word, `${word}s`, `${stem}ed`, `${stem}ing`, `${doubledStem}ed`, `${doubledStem}ing`];
}

export function listIrregularForms(): string[] {
  return [...IRREGULAR_BASE_FORMS.keys()];
}
