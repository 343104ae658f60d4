import {
  MAX_VOICE_MESSAGE_BYTES,
  VOICE_PATH,
  voiceClientEventSchema,
  voiceServerEventSchema,
} from '@evenweek/domain';
import websocket from '@fastify/websocket';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { CallRegistry } from './callRegistry';
import type { SpeechEngines } from './engines/types';
import { VoiceCall } from './voiceCall';
import { ApiError, ERROR_RESPONSES, redactError } from '../http/errors';

/** A frame up to this size is answered with `end`; a larger one is refused unread, with code 1009. */
const MAX_BUFFERED_FRAME_BYTES = 16 * MAX_VOICE_MESSAGE_BYTES;

const framesSchema = z
  .object({
    fromClient: voiceClientEventSchema.meta({ id: 'VoiceClientEvent' }),
    fromServer: voiceServerEventSchema.meta({ id: 'VoiceServerEvent' }),
  })
  .describe('Upgraded. Each JSON text frame is one of these events.');

export const voiceRoutes: FastifyPluginAsyncZod = async (app) => {
  const { dependencies } = app;
  const registry = new CallRegistry(dependencies.callLimits);
  let engines: Promise<SpeechEngines> | undefined;

  function getEngines(): Promise<SpeechEngines> {
    engines ??= dependencies.loadSpeechEngines(dependencies.speechSettings, (error) =>
      app.log.warn(redactError(error), 'SPEECH_SYNTHESIS_URL failed; using the built-in voice'),
    );
    return engines;
  }

  await app.register(websocket, {
    options: { maxPayload: MAX_BUFFERED_FRAME_BYTES },
    preClose: () => registry.endAllCalls('server_shutdown'),
  });
  // Without a model the engines are small, and load with the first call.
  app.addHook('onListen', async () => {
    if (dependencies.speechSettings.modelDirectory) await getEngines();
  });
  app.addHook('onClose', async () => (await engines)?.close());

  app.route({
    method: 'GET',
    url: VOICE_PATH,
    schema: {
      summary: 'Hold a live voice call with the coach, over a WebSocket',
      response: { 101: framesSchema, ...ERROR_RESPONSES },
    },
    handler: () => {
      throw new ApiError(426, 'upgrade_required', `${VOICE_PATH} requires a WebSocket upgrade`);
    },
    wsHandler: (socket, request) => {
      const context = { dependencies, registry, getEngines, log: request.log };
      new VoiceCall(socket, request.ip, context).open();
    },
  });
};
