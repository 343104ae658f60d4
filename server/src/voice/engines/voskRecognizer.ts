import type { Recognition, Recognizer } from './types';
import type { VoskDecoder } from './voskDecoder';

/** The general decoder keeps every graph state that it has visited: about 1 MB a second of speech. */
const MAX_DECODED_MS = 35_000;

/** A general and a domain decoder that hear the same audio. Calls reuse it one after another. */
export class VoskRecognizer implements Recognizer {
  private replacementPreparation: Promise<void> | null = null;
  private replacement: VoskDecoder | null = null;

  constructor(
    private general: VoskDecoder,
    private readonly domain: VoskDecoder,
    private readonly createWarmDecoder: () => Promise<VoskDecoder>,
    private readonly onRelease: (recognizer: VoskRecognizer) => void,
  ) {}

  async acceptAudio(samples: Int16Array): Promise<string> {
    const [, , partialText] = await Promise.all([
      this.general.acceptAudio(samples),
      this.domain.acceptAudio(samples),
      this.general.getPartialText(),
    ]);
    return partialText;
  }

  async finishSegment(samples: Int16Array): Promise<Recognition> {
    const [generalWords, domainWords] = await Promise.all([
      this.general.finishSegment(samples),
      this.domain.finishSegment(samples),
    ]);
    return { generalWords, domainWords };
  }

  /** One call prepares a replacement for a full decoder, and a later one swaps it in, so no turn waits. */
  async limitMemory(): Promise<void> {
    if (this.replacement) {
      const fullDecoder = this.general;
      this.general = this.replacement;
      this.replacement = null;
      this.replacementPreparation = null;
      await fullDecoder.free();
    } else if (this.general.decodedMs > MAX_DECODED_MS) {
      this.replacementPreparation ??= this.createWarmDecoder().then((decoder) => {
        this.replacement = decoder;
      });
      await this.replacementPreparation;
    }
  }

  async release(): Promise<void> {
    // Finishing the segment discards this call's audio and speaker adaptation.
    await Promise.all([this.finishSegment(new Int16Array()), this.replacementPreparation]);
    if (this.replacement) await this.limitMemory();
    this.onRelease(this);
  }

  async free(): Promise<void> {
    await Promise.all([this.general.free(), this.domain.free()]);
  }
}
