import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

/** An opaque native pointer. */
export type Pointer = unknown;

/** The C API of libvosk. Each function runs on the libuv thread pool. */
export interface VoskLibrary {
  loadModel: (directory: string) => Promise<Pointer | null>;
  freeModel: (model: Pointer) => Promise<void>;
  createRecognizer: (model: Pointer, sampleRate: number) => Promise<Pointer>;
  createGrammarRecognizer: (model: Pointer, sampleRate: number, json: string) => Promise<Pointer>;
  setWordTimes: (recognizer: Pointer, isEnabled: number) => Promise<void>;
  /** Returns 1 at an endpoint, 0 before one and -1 on failure. */
  acceptWaveform: (recognizer: Pointer, samples: Int16Array, count: number) => Promise<number>;
  getPartialResult: (recognizer: Pointer) => Promise<string>;
  getResult: (recognizer: Pointer) => Promise<string>;
  getFinalResult: (recognizer: Pointer) => Promise<string>;
  freeRecognizer: (recognizer: Pointer) => Promise<void>;
  /** Returns freed memory to the system, which glibc otherwise keeps in each thread's arena. */
  trimHeap: (retainedByteCount: number) => Promise<unknown>;
}

const LIBRARY_PATHS: Record<string, string> = {
  'linux-x64': 'linux-x86_64/libvosk.so',
  'darwin-x64': 'osx-universal/libvosk.dylib',
  'darwin-arm64': 'osx-universal/libvosk.dylib',
  'win32-x64': 'win-x86_64/libvosk.dll',
};

/** Returns the path of the library in the vosk package, or null if it has none for this platform. */
export function findVoskLibrary(): string | null {
  const relativePath = LIBRARY_PATHS[`${process.platform}-${process.arch}`];
  if (!relativePath) return null;
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('vosk'));
  const libraryPath = path.join(packageDirectory, 'lib', relativePath);
  return existsSync(libraryPath) ? libraryPath : null;
}

export async function loadVoskLibrary(libraryPath: string): Promise<VoskLibrary> {
  const { default: koffi } = await import('koffi');
  const library = koffi.load(libraryPath);
  const bindFunction = <Signature>(prototype: string): Signature =>
    promisify(library.func(prototype).async) as Signature;
  // Errors only: Kaldi's warnings quote words.
  library.func('void vosk_set_log_level(int)')(-2);
  return {
    loadModel: bindFunction('void *vosk_model_new(str)'),
    freeModel: bindFunction('void vosk_model_free(void *)'),
    createRecognizer: bindFunction('void *vosk_recognizer_new(void *, float)'),
    createGrammarRecognizer: bindFunction('void *vosk_recognizer_new_grm(void *, float, str)'),
    setWordTimes: bindFunction('void vosk_recognizer_set_words(void *, int)'),
    acceptWaveform: bindFunction(
      'int vosk_recognizer_accept_waveform_s(void *, const int16_t *, int)',
    ),
    getPartialResult: bindFunction('str vosk_recognizer_partial_result(void *)'),
    getResult: bindFunction('str vosk_recognizer_result(void *)'),
    getFinalResult: bindFunction('str vosk_recognizer_final_result(void *)'),
    freeRecognizer: bindFunction('void vosk_recognizer_free(void *)'),
    trimHeap:
      process.platform === 'linux'
        ? bindFunction('int malloc_trim(size_t)')
        : async () => undefined,
  };
}
