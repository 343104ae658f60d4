import { describe, expect, it } from 'vitest';

import { EchoGate } from './echoGate';
import { END_OF_TURN_SILENCE_MS, getEndOfTurnSilenceMs } from './endOfTurn';
import { interpretTranscript } from './interpretTranscript';
import { generateClipTexts } from './speechClips';
import { createTranscript, formatWords } from './transcript';
import type { RecognizedWord } from '../engines/types';

/** Parses "word" and "word:confidence" tokens into consecutive words. */
function createWords(text: string): RecognizedWord[] {
  return text.split(' ').map((token, index) => {
    const [word = '', confidence = 1] = token.split(':');
    return {
      text: word,
      confidence: Number(confidence),
      startMs: index * 100,
      endMs: index * 100 + 100,
    };
  });
}

function transcribeReadings(generalText: string, domainText: string) {
  return createTranscript({
    generalWords: createWords(generalText),
    domainWords: createWords(domainText),
  });
}

describe('getEndOfTurnSilenceMs', () => {
  it.each([
    ['when is my next shot', 'completeQuestion'],
    ["we're having thai what should i get", 'completeQuestion'],
    ['i feel a bit tired', 'statement'],
    ['yes', 'statement'],
    ['so protein', 'fragment'],
    ['what should i eat because', 'unfinished'],
    ['how much of my', 'unfinished'],
  ] as const)('treats "%s" as %s', (text, expectedKind) => {
    expect(getEndOfTurnSilenceMs(text)).toBe(END_OF_TURN_SILENCE_MS[expectedKind]);
  });
});

describe('createTranscript', () => {
  it('replaces an unsure word with the domain reading', () => {
    expect(formatWords(transcribeReadings('raise my those:0.5', 'raise my dose').words)).toBe(
      'raise my dose',
    );
  });

  it('keeps a certain word in both readings when the domain reading is unsure', () => {
    const { words, alternativeWords } = transcribeReadings(
      'is swimming good',
      'is swelling:0.7 good',
    );

    expect([formatWords(words), formatWords(alternativeWords)]).toEqual([
      'is swimming good',
      'is swimming good',
    ]);
  });

  it('offers the rejected reading to safety triage', () => {
    const transcript = transcribeReadings('i have a jest:0.9 pain', 'i have a chest:0.7 pain');

    expect(interpretTranscript(transcript)).toMatchObject({
      question: { alternativeText: 'i have a chest pain' },
    });
  });

  it('offers the domain reading to safety triage when both readings are certain', () => {
    const transcript = transcribeReadings('i objected twice', 'i injected twice');

    expect(interpretTranscript(transcript)).toMatchObject({
      question: { text: 'I objected twice', alternativeText: 'i injected twice' },
    });
  });

  it('asks again when only an unclear reading matches safety triage', () => {
    const transcript = transcribeReadings('a jest:0.9 plan:0.9', 'a chest:0.5 pain:0.5');

    expect(interpretTranscript(transcript)).toEqual({ type: 'garbled' });
  });

  it('restores a medicine name from its sound-alike', () => {
    expect(formatWords(createWords('i take oh zen pick'))).toBe('i take Ozempic');
  });
});

describe('EchoGate', () => {
  function createCalibratedGate(echoLevel: number): EchoGate {
    const gate = new EchoGate();
    for (let frameIndex = 0; frameIndex < 100; frameIndex += 1) gate.acceptLevel(echoLevel);
    return gate;
  }

  it('passes a quiet voice when there is no echo', () => {
    expect(createCalibratedGate(0.001).acceptLevel(0.01)).toBe(true);
  });

  it('blocks a level near that of loud echo', () => {
    expect(createCalibratedGate(0.1).acceptLevel(0.12)).toBe(false);
  });
});

describe('generateClipTexts', () => {
  it('divides only the first long sentence, at its first clause', async () => {
    const sentence = 'You have 28 grams to go, so chicken would cover it.';
    const clipTexts = [];

    for await (const text of generateClipTexts([sentence, `${sentence}\n\n`])) clipTexts.push(text);

    expect(clipTexts).toEqual(['You have 28 grams to go,', 'so chicken would cover it.', sentence]);
  });
});
