import { isCommonWord } from '../language/dictionary';
import type { ParsedMessage } from '../language/ParsedMessage';

/** Recognises drugs by the stems of their international nonproprietary names. */
const DRUG_NAME_STEM =
  /..(pril|sartan|olol|statin|prazole|tidine|cillin|mycin|cycline|floxacin|azole|azepam|zolam|oxetine|triptyline|triptan|dipine|gliptin|gliflozin|formin|setron|profen|fenac|coxib|codone|thiazide|semide|parin|xaban|mab|tinib|afil|isone|olone|trutide|dutide)$/;

export function hasDrugNameStem(message: ParsedMessage): boolean {
  return message.tokens.some(({ word }) => DRUG_NAME_STEM.test(word) && !isCommonWord(word));
}
