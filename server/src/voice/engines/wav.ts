import { createResampler, VOICE_SAMPLE_RATE } from '@evenweek/domain';

const HEADER_BYTE_COUNT = 44;

/** Copies `bytes` into aligned 16-bit samples. A trailing odd byte is dropped. */
export function decodePcm(bytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.length / 2));
}

export function encodePcm(samples: Int16Array): Buffer {
  return Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
}

export function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(VOICE_SAMPLE_RATE, 24);
  header.writeUInt32LE(VOICE_SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, encodePcm(samples)]);
}

/** Returns the samples of a mono 16-bit PCM WAV file, at VOICE_SAMPLE_RATE. */
export function decodeWav(wav: Uint8Array): Int16Array {
  const bytes = Buffer.from(wav.buffer, wav.byteOffset, wav.byteLength);
  const formatOffset = bytes.indexOf('fmt ');
  const dataOffset = bytes.indexOf('data', formatOffset);
  if (bytes.toString('ascii', 0, 4) !== 'RIFF' || formatOffset === -1 || dataOffset === -1)
    throw new Error('The audio is not a WAV file');
  const channelCount = bytes.readUInt16LE(formatOffset + 10);
  const sampleRate = bytes.readUInt32LE(formatOffset + 12);
  const bitsPerSample = bytes.readUInt16LE(formatOffset + 22);
  if (channelCount !== 1 || bitsPerSample !== 16 || sampleRate < 8000) {
    throw new Error(
      `Expected mono 16-bit audio at 8000 Hz or more; received ${channelCount} channels of ${bitsPerSample} bits at ${sampleRate} Hz`,
    );
  }
  // A streamed file declares a size of 0 or 2^32 - 1.
  const dataSize = bytes.readUInt32LE(dataOffset + 4) || bytes.length;
  const data = bytes.subarray(dataOffset + 8, dataOffset + 8 + dataSize);
  return createResampler(sampleRate)(decodePcm(data));
}
