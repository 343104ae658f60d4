import { writeFile } from 'node:fs/promises';

import { concatenatePcm } from '@evenweek/domain';

import { encodeWav } from '../../server/src/voice/engines/wav';
import { createSilence, createSpeechSource } from '../../server/test/voice/syntheticSpeech';

// Usage: writeSpeechWav.mts OUTPUT_PATH PART...; each part is a silence in ms or text to speak.
const [outputPath = '', ...parts] = process.argv.slice(2);
const source = createSpeechSource();
const chunks = await Promise.all(
  parts.map(async (part) =>
    /^\d+$/.test(part) ? createSilence(Number(part)) : (await source.synthesize(part)).samples,
  ),
);
await source.close();
await writeFile(outputPath, encodeWav(concatenatePcm(chunks)));
