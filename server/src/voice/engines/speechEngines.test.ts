import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { concatenatePcm, getPcmLevel, getSampleCount, splitIntoBatches } from '@evenweek/domain';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { loadSpeechEngines } from './loadSpeechEngines';
import { createRemoteSynthesizer } from './remoteSynthesizer';
import { createSpokenTokens, joinSpokenTokens } from './spokenText';
import { FRAME_SAMPLE_COUNT, type SpeechEngines, type SynthesisRequest } from './types';
import { findVoskLibrary } from './voskLibrary';
import { loadVoskModel } from './voskModel';
import { encodeWav } from './wav';
import { createTestServer } from '../../../test/testServer';
import { connectToCall } from '../../../test/voice/callClient';
import {
  createNoise,
  createSilence,
  createSpeechSource,
} from '../../../test/voice/syntheticSpeech';
import { createVoiceDependencies } from '../dependencies';

const { modelDirectory } = createVoiceDependencies(process.env).speechSettings;
const libraryPath = findVoskLibrary();
const hasModel = modelDirectory !== null && libraryPath !== null;
if (!hasModel)
  console.warn('Skipping the speech recognition tests: no speech model. See docs/voice.md.');

/** Loading the engines compiles 30 MB of WebAssembly, which takes long on a busy machine. */
vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

const source = createSpeechSource();
afterAll(source.close);

function createRequest(text: string): SynthesisRequest {
  return { text, deadlineMs: 0, signal: new AbortController().signal };
}

async function startSynthesisServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}/v1/audio/speech`,
    model: 'model',
    voice: 'voice',
    apiKey: undefined,
  };
}

describe('spoken text', () => {
  it.each([
    ['Wegovy 2.4 mg.', 'weh go vee 2.4 milligrams.'],
    ['About 20–30% (roughly) – fine!', 'About 20 to 30 percent roughly fine!'],
    ['Call 999.', 'Call nine nine nine.'],
    ['-o purée 🍲 <b>', 'o puree b'],
  ])('reads "%s" as "%s"', (text, expectedText) => {
    expect(joinSpokenTokens(createSpokenTokens(text))).toBe(expectedText);
  });
});

describe('the engines that need no model', () => {
  let engines: SpeechEngines;
  const onRemoteSynthesisError = vi.fn();

  beforeAll(async () => {
    engines = await loadSpeechEngines(
      { modelDirectory: null, remoteSynthesis: null },
      onRemoteSynthesisError,
    );
    return engines.close;
  });

  async function getPeakProbability(samples: Int16Array) {
    const frames = splitIntoBatches([...samples], FRAME_SAMPLE_COUNT).map((frame) =>
      Int16Array.from(frame),
    );
    return Math.max(...(await engines.createSpeechDetector()(frames)));
  }

  it('detects speech', async () => {
    expect(
      await getPeakProbability((await source.synthesize('Good morning.')).samples),
    ).toBeGreaterThan(0.9);
  });

  it('does not take loud noise for speech', async () => {
    expect(await getPeakProbability(createNoise(2000, 0.2))).toBeLessThan(0.5);
  });

  it('keeps the displayed words, in order of time', async () => {
    const text = 'You had 62 g – about 14.9% of it.';

    const { words } = await engines.synthesizeSpeech(createRequest(text));

    const startsMs = words.map((word) => word.startMs);
    expect(words.map((word) => word.text)).toEqual(text.split(' '));
    expect(startsMs).toEqual(startsMs.toSorted((first, second) => first - second));
  });

  it('times a word at the end of the pause before it', async () => {
    const { samples, words } = await engines.synthesizeSpeech(
      createRequest('After 28 days, eat more.'),
    );

    const wordIndex = getSampleCount(words[3]?.startMs ?? 0);
    const levelBefore = getPcmLevel(
      samples.subarray(wordIndex - getSampleCount(80), wordIndex - getSampleCount(30)),
    );
    const levelAfter = getPcmLevel(samples.subarray(wordIndex, wordIndex + getSampleCount(80)));
    expect(levelAfter).toBeGreaterThan(10 * levelBefore);
  });

  it('falls back to the built-in voice when the synthesis server fails', async () => {
    const remoteSynthesis = await startSynthesisServer((_, response) =>
      response.writeHead(503).end(),
    );
    const fallbackEngines = await loadSpeechEngines(
      { modelDirectory: null, remoteSynthesis },
      onRemoteSynthesisError,
    );
    onTestFinished(fallbackEngines.close);

    const { samples } = await fallbackEngines.synthesizeSpeech(createRequest('Hello.'));

    expect(getPcmLevel(samples)).toBeGreaterThan(0.01);
    expect(onRemoteSynthesisError).toHaveBeenCalledOnce();
  });
});

describe('a self-hosted voice', () => {
  it('receives the respelt sentence, and gets word times by letter count without a model', async () => {
    const bodies: unknown[] = [];
    const settings = await startSynthesisServer(async (request, response) => {
      bodies.push(await json(request));
      response.end(encodeWav(createSilence(1000).fill(5000)));
    });

    const { words } = await createRemoteSynthesizer(settings, null)(createRequest('Forty g.'));

    expect(bodies).toEqual([
      { model: 'model', voice: 'voice', input: 'Forty grams.', response_format: 'wav' },
    ]);
    expect(words).toEqual([
      { text: 'Forty', startMs: 0 },
      { text: 'g.', startMs: 500 },
    ]);
  });
});

describe('configuration', () => {
  it('names SPEECH_MODEL_DIR when it holds no model', () => {
    expect(() => createVoiceDependencies({ SPEECH_MODEL_DIR: import.meta.dirname })).toThrow(
      'SPEECH_MODEL_DIR',
    );
  });
});

describe.skipIf(!hasModel)('with the speech model', () => {
  it('finds the word times of a self-hosted voice in its audio', async () => {
    const text = 'You have had 62 g of protein today, which is a good start.';
    const speech = await source.synthesize(text, 'slt');
    const settings = await startSynthesisServer((_, response) =>
      response.end(encodeWav(speech.samples)),
    );
    const voskModel = await loadVoskModel(libraryPath ?? '', modelDirectory ?? '');
    onTestFinished(voskModel.close);

    const { words } = await createRemoteSynthesizer(settings, voskModel)(createRequest(text));

    const errorsMs = words.map(({ startMs }, index) =>
      Math.abs(startMs - (speech.words[index]?.startMs ?? 0)),
    );
    expect(Math.max(...errorsMs)).toBeLessThan(120);
  });

  it('gives each spoken question its type of reply', async () => {
    const { app, createMember } = await createTestServer(
      {},
      { SPEECH_MODEL_DIR: modelDirectory ?? '' },
    );
    const replyTypes = [];

    for (const text of [
      'Will I get loose skin?',
      'Should I increase my dose this week?',
      'I have severe stomach pain.',
    ]) {
      const call = await connectToCall(app, (await createMember({ isPremium: true })).token);
      call.sendEvent({
        type: 'playback_done',
        turnId: (await call.waitForEvent('turn_end')).turnId,
      });
      call.sendAudio(
        concatenatePcm([
          createSilence(500),
          (await source.synthesize(text)).samples,
          createSilence(1500),
        ]),
      );
      replyTypes.push((await call.waitForEvent('turn_start')).replyType);
    }

    expect(replyTypes).toEqual(['answer', 'prescriber', 'urgent']);
  });
});
