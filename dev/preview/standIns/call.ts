import { VOICE_SAMPLE_RATE } from '@evenweek/domain';

import { openWebSocket } from '@/services/call/openWebSocket';
import type { AudioClip, CallServices, MicrophoneHandlers } from '@/services/call/types';

/** Posts 32 ms of 16-bit samples at a time. */
const CAPTURE_WORKLET = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    for (const sample of channel) this.samples.push(Math.max(-1, Math.min(1, sample)) * 32767);
    if (this.samples.length >= 512) this.port.postMessage(Int16Array.from(this.samples.splice(0)));
    return true;
  }
});`;

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { channelCount: 1, echoCancellation: true },
  });
}

function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function requestMicrophonePermission(): Promise<boolean> {
  try {
    closeMicrophone(await openMicrophone());
    return true;
  } catch (error) {
    // Any other failure recurs in startMicrophone, where it means an unavailable microphone.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

async function startMicrophone({
  onSamples,
  onInterrupted,
}: MicrophoneHandlers): Promise<() => void> {
  const stream = await openMicrophone();
  const context = new AudioContext({ sampleRate: VOICE_SAMPLE_RATE });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(CAPTURE_WORKLET)}`,
  );
  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  captureNode.port.onmessage = (event) => onSamples(event.data);
  context.createMediaStreamSource(stream).connect(captureNode);
  for (const track of stream.getTracks()) track.onended = onInterrupted;
  return () => {
    closeMicrophone(stream);
    void context.close();
  };
}

function createClip(wavBase64: string, onFinish: () => void): AudioClip {
  const audio = new Audio(`data:audio/wav;base64,${wavBase64}`);
  audio.onended = onFinish;
  return {
    play() {
      audio.play().catch((error: DOMException) => {
        // A pause before playback has begun rejects with AbortError.
        if (error.name !== 'AbortError') throw error;
      });
    },
    pause: () => audio.pause(),
    getPositionMs: () => audio.currentTime * 1000,
    release() {
      audio.onended = null;
      audio.pause();
    },
  };
}

export function createStandInCallServices(): CallServices {
  return {
    callAudio: {
      prepareSession: async () => undefined,
      requestMicrophonePermission,
      startMicrophone,
      createClip,
      deleteLeftoverClips: () => undefined,
    },
    openSocket: openWebSocket,
    keepScreenAwake: () => () => undefined,
  };
}
