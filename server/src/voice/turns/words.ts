export function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll('’', "'")
      .match(/[a-z\d']+/g) ?? []
  );
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(splitWords(words));
}
