import type { Recognition, Recognizer } from './types';
import type { VoskDecoder } from './voskDecoder';

/** A decoder keeps every graph state that it has visited: about 1.5 MB a second of speech for a pair. */
const MAX_DECODED_MS = 25_000;

export interface DecoderPair {
  general: VoskDecoder;
  domain: VoskDecoder;
}

async function freeDecoders({ general, domain }: DecoderPair): Promise<void> {
  await Promise.all([general.free(), domain.free()]);
}

/** A general and a domain decoder that receive the same audio. Calls reuse it one after another. */
export class VoskRecognizer implements Recognizer {
  private replacementPreparation: Promise<void> | null = null;
  private replacement: DecoderPair | null = null;

  constructor(
    private decoders: DecoderPair,
    private readonly createWarmDecoders: () => Promise<DecoderPair>,
    private readonly onRelease: (recognizer: VoskRecognizer) => void,
  ) {}

  async acceptAudio(samples: Int16Array): Promise<string> {
    const { general, domain } = this.decoders;
    const [, , partialText] = await Promise.all([
      general.acceptAudio(samples),
      domain.acceptAudio(samples),
      general.getPartialText(),
    ]);
    return partialText;
  }

  async finishSegment(samples: Int16Array): Promise<Recognition> {
    const { general, domain } = this.decoders;
    const [generalWords, domainWords] = await Promise.all([
      general.finishSegment(samples),
      domain.finishSegment(samples),
    ]);
    return { generalWords, domainWords };
  }

  /** One call prepares replacements for full decoders, and a later one swaps them in, so no turn waits. */
  async limitMemory(): Promise<void> {
    if (this.replacement) {
      const fullDecoders = this.decoders;
      this.decoders = this.replacement;
      this.replacement = null;
      this.replacementPreparation = null;
      await freeDecoders(fullDecoders);
    } else if (this.decoders.general.decodedMs > MAX_DECODED_MS) {
      this.replacementPreparation ??= this.createWarmDecoders().then((decoders) => {
        this.replacement = decoders;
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

  free(): Promise<void> {
    return freeDecoders(this.decoders);
  }
}
