import { createResampler, VOICE_SAMPLE_RATE } from '@evenweek/domain';
import {
  AudioModule,
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { openWebSocket } from './openWebSocket';
import type { AudioClip, CallServices, MicrophoneHandlers } from './types';

const KEEP_AWAKE_TAG = 'voice-call';

/** The player needs a file. Each is deleted when its clip is released; the member's audio is never written. */
function getClipDirectory(): Directory {
  return new Directory(Paths.cache, 'call-audio');
}

function deleteLeftoverClips(): void {
  const directory = getClipDirectory();
  if (directory.exists) directory.delete();
}

async function prepareSession(): Promise<void> {
  deleteLeftoverClips();
  getClipDirectory().create();
  // The patched stream holds the audio focus, so the players must not request it.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldRouteThroughEarpiece: false,
  });
}

async function startMicrophone({
  onSamples,
  onInterrupted,
}: MicrophoneHandlers): Promise<() => void> {
  const stream = new AudioModule.AudioStream({
    sampleRate: VOICE_SAMPLE_RATE,
    channels: 1,
    encoding: 'int16',
  });
  // The delivered rate can differ from the requested one, and changes with the audio route.
  let sourceRate = VOICE_SAMPLE_RATE;
  let resample = createResampler(sourceRate);
  const subscriptions = [
    stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
      if (sampleRate !== sourceRate) {
        sourceRate = sampleRate;
        resample = createResampler(sampleRate);
      }
      onSamples(resample(new Int16Array(data)));
    }),
    stream.addListener('audioStreamStatus', ({ isStreaming }) => {
      if (!isStreaming) onInterrupted();
    }),
  ];
  function stopMicrophone(): void {
    for (const subscription of subscriptions) subscription.remove();
    stream.stop();
    stream.release();
  }
  try {
    await stream.start();
  } catch (error) {
    stopMicrophone();
    throw error;
  }
  return stopMicrophone;
}

function createClip(wavBase64: string, onFinish: () => void): AudioClip {
  const file = new File(getClipDirectory(), `${randomUUID()}.wav`);
  file.write(wavBase64, { encoding: 'base64' });
  // Without this option, the end of a clip deactivates the iOS session and with it the microphone.
  const player = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
  const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish) onFinish();
  });
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    getPositionMs: () => player.currentTime * 1000,
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      if (file.exists) file.delete();
    },
  };
}

export function createDeviceCallServices(): CallServices {
  return {
    callAudio: {
      prepareSession,
      requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).granted,
      startMicrophone,
      createClip,
      deleteLeftoverClips,
    },
    openSocket: openWebSocket,
    keepScreenAwake() {
      const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
    },
  };
}
