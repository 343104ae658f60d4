import { once } from 'node:events';

import {
  getSampleCount,
  VOICE_PATH,
  voiceServerEventSchema,
  type VoiceClientEvent,
  type VoiceServerEvent,
} from '@evenweek/domain';
import type { FastifyInstance } from 'fastify';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

import { encodePcm } from '../../src/voice/engines/wav';

type EventOf<Type> = Extract<VoiceServerEvent, { type: Type }>;

export interface CallClient {
  socket: WebSocket;
  events: VoiceServerEvent[];
  sendEvent: (event: VoiceClientEvent) => void;
  sendAudio: (samples: Int16Array) => void;
  /** Returns the first event of `type` after the one that was last returned. */
  waitForEvent: <Type extends VoiceServerEvent['type']>(type: Type) => Promise<EventOf<Type>>;
}

/** Opens a real WebSocket to `app`. With `token`, also sends `start`. */
export async function connectToCall(app: FastifyInstance, token?: string): Promise<CallClient> {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = new WebSocket(app.listeningOrigin.replace('http', 'ws') + VOICE_PATH);
  onTestFinished(() => socket.terminate());
  const events: VoiceServerEvent[] = [];
  socket.on('message', (data) =>
    events.push(voiceServerEventSchema.parse(JSON.parse(String(data)))),
  );
  await once(socket, 'open');
  const sendEvent = (event: VoiceClientEvent): void => socket.send(JSON.stringify(event));
  if (token !== undefined) sendEvent({ type: 'start', token });

  let nextIndex = 0;
  return {
    socket,
    events,
    sendEvent,
    sendAudio(samples) {
      const step = getSampleCount(500);
      for (let offset = 0; offset < samples.length; offset += step)
        sendEvent({
          type: 'audio_in',
          pcm: encodePcm(samples.subarray(offset, offset + step)).toString('base64'),
        });
    },
    async waitForEvent(type) {
      const findEvent = (): EventOf<typeof type> | undefined =>
        events.slice(nextIndex).find((event): event is EventOf<typeof type> => event.type === type);
      const event = await vi.waitUntil(findEvent, { timeout: 25_000, interval: 10 });
      nextIndex = events.indexOf(event) + 1;
      return event;
    },
  };
}
