import { PRONUNCIATIONS } from '../../../content/voice/pronunciations';

export interface SpokenToken {
  /** The token as the member reads it. */
  displayText: string;
  /** ASCII words without punctuation; empty for a token that is not spoken, such as a dash. */
  spokenText: string;
  /** The punctuation that shapes the intonation after the token. */
  punctuation: string;
}

const MAX_SPOKEN_TOKEN_LENGTH = 40;

function respellWord(word: string): string {
  const asciiWord = word
    .replace(/(?<=\d)[–-](?=\d)/g, ' to ')
    .replaceAll('’', "'")
    .normalize('NFD')
    .replace(/\p{M}/gu, '');
  return (
    PRONUNCIATIONS.get(asciiWord.toLowerCase()) ??
    asciiWord
      .replaceAll('%', ' percent')
      .replace(/(?<!\d)[.,:]|[.,:](?!\d)|[^A-Za-z\d'.,:]/g, ' ')
      .trim()
      .slice(0, MAX_SPOKEN_TOKEN_LENGTH)
  );
}

export function createSpokenTokens(text: string): SpokenToken[] {
  return (text.match(/\S+/g) ?? []).map((displayText) => {
    const word = displayText.replace(/^[^\p{L}\d&]+|[^\p{L}\d&%]+$/gu, '');
    const punctuation = /([.,?!:;])["”’)]*$/.exec(displayText)?.[1] ?? '';
    return { displayText, spokenText: respellWord(word), punctuation };
  });
}

export function joinSpokenTokens(tokens: readonly SpokenToken[]): string {
  return tokens
    .filter((token) => token.spokenText !== '')
    .map((token) => token.spokenText + token.punctuation)
    .join(' ');
}
