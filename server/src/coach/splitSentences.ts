/** Splits `text` after each sentence or line. The parts keep their trailing white space, so they join to `text`. */
export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.!?]”?\s+|\n)(?=\S)/).filter(Boolean);
}
