import type { VoiceClientEvent, VoiceServerEvent } from '@evenweek/domain';

import type { CallServices, MicrophoneHandlers, SocketHandlers } from '@/services/call/types';

export interface FakeClip {
  isPlaying: boolean;
  isReleased: boolean;
  positionMs: number;
  finish: () => void;
}

/** The controls and observations of the fake microphone, player and socket. */
export interface FakeCall {
  isPermissionGranted: boolean;
  isScreenAwake: boolean;
  microphone: MicrophoneHandlers | null;
  socket: SocketHandlers | null;
  clips: FakeClip[];
  sentEvents: VoiceClientEvent[];
  receiveEvents: (...events: VoiceServerEvent[]) => void;
}

export function createFakeCallServices(): CallServices & { fakeCall: FakeCall } {
  const fakeCall: FakeCall = {
    isPermissionGranted: true,
    isScreenAwake: false,
    microphone: null,
    socket: null,
    clips: [],
    sentEvents: [],
    receiveEvents(...events) {
      for (const event of events) fakeCall.socket?.onMessage(JSON.stringify(event));
    },
  };
  return {
    fakeCall,
    callAudio: {
      prepareSession: async () => undefined,
      deleteLeftoverClips: () => undefined,
      requestMicrophonePermission: async () => fakeCall.isPermissionGranted,
      async startMicrophone(handlers) {
        fakeCall.microphone = handlers;
        return () => {
          fakeCall.microphone = null;
        };
      },
      createClip(_wavBase64, onFinish) {
        const clip: FakeClip = {
          isPlaying: false,
          isReleased: false,
          positionMs: 0,
          finish: onFinish,
        };
        fakeCall.clips.push(clip);
        return {
          play: () => Object.assign(clip, { isPlaying: true }),
          pause: () => Object.assign(clip, { isPlaying: false }),
          getPositionMs: () => clip.positionMs,
          release: () => Object.assign(clip, { isPlaying: false, isReleased: true }),
        };
      },
    },
    openSocket(_url, handlers) {
      fakeCall.socket = handlers;
      void Promise.resolve().then(handlers.onOpen);
      return {
        send: (data) => fakeCall.sentEvents.push(JSON.parse(data)),
        close() {
          fakeCall.socket = null;
        },
      };
    },
    keepScreenAwake() {
      fakeCall.isScreenAwake = true;
      return () => {
        fakeCall.isScreenAwake = false;
      };
    },
  };
}
