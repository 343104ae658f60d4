export interface MicrophoneHandlers {
  /** Receives mono samples at VOICE_SAMPLE_RATE. */
  onSamples: (samples: Int16Array) => void;
  /** The system took the microphone, as it does for a phone call. */
  onInterrupted: () => void;
}

/** One sentence of audio. It starts to load when it is created. */
export interface AudioClip {
  play: () => void;
  pause: () => void;
  getPositionMs: () => number;
  release: () => void;
}

export interface CallAudio {
  /** Call once before a call, and never during one: it resets the audio session. */
  prepareSession: () => Promise<void>;
  requestMicrophonePermission: () => Promise<boolean>;
  /** Returns the function that stops the microphone. */
  startMicrophone: (handlers: MicrophoneHandlers) => Promise<() => void>;
  createClip: (wavBase64: string, onFinish: () => void) => AudioClip;
  /** Deletes the clips of a call during which the system killed the app. */
  deleteLeftoverClips: () => void;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (data: string) => void;
  onClose: () => void;
}

export interface CallSocket {
  send: (data: string) => void;
  close: () => void;
}

export interface CallServices {
  callAudio: CallAudio;
  openSocket: (url: string, handlers: SocketHandlers) => CallSocket;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: () => () => void;
}
