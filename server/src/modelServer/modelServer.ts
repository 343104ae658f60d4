import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';

import { parseEnvironment, type Environment } from '../environment';

const environmentSchema = z
  .object({
    MODEL_SERVER_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_SERVER_MODEL: z.string().optional(),
    MODEL_SERVER_VISION_MODEL: z.string().optional(),
    MODEL_SERVER_API_KEY: z.string().optional(),
    MODEL_SERVER_TIMEOUT_MS: z.coerce.number().int().min(1).max(120_000).default(15_000),
  })
  .transform((variables) => {
    if (variables.MODEL_SERVER_URL === undefined) return null;
    const baseUrl = variables.MODEL_SERVER_URL.replace(/(\/v1)?\/*$/, '');
    return {
      completionsUrl: `${baseUrl}/v1/chat/completions`,
      /** Undefined for a server that holds one model, as llama.cpp does. */
      model: variables.MODEL_SERVER_MODEL,
      visionModel: variables.MODEL_SERVER_VISION_MODEL,
      apiKey: variables.MODEL_SERVER_API_KEY,
      timeoutMs: variables.MODEL_SERVER_TIMEOUT_MS,
    };
  });

export type ModelServerSettings = NonNullable<z.output<typeof environmentSchema>>;

/** Returns the settings of the operator's OpenAI-compatible server, or null when MODEL_SERVER_URL is unset. */
export function readModelServerSettings(environment: Environment): ModelServerSettings | null {
  return parseEnvironment(environmentSchema, environment);
}

export type ModelContentPart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string | ModelContentPart[];
}

export interface CompletionRequest {
  messages: ModelMessage[];
  maxTokenCount: number;
  /** Overrides `settings.model`. */
  model?: string;
  /** Overrides `settings.timeoutMs`, which limits the whole request. */
  timeoutMs?: number;
  jsonSchema?: { name: string; schema: Record<string, unknown> };
  signal?: AbortSignal;
}

export class ModelServerError extends Error {
  override name = 'ModelServerError';
}

const MAX_EVENT_LENGTH = 64 * 1024;
const MAX_COMPLETION_LENGTH = 32 * 1024;
const TEMPERATURE = 0.2;

const chunkSchema = z.object({
  choices: z.array(z.object({ delta: z.object({ content: z.string().nullish() }).optional() })),
});

async function sendRequest(
  settings: ModelServerSettings,
  { messages, maxTokenCount, model, jsonSchema }: CompletionRequest,
  signal: AbortSignal,
): Promise<NonNullable<Response['body']>> {
  const response = await fetch(settings.completionsUrl, {
    method: 'POST',
    // A redirect would send health data to an address that the operator did not configure.
    redirect: 'error',
    signal,
    headers: {
      'content-type': 'application/json',
      ...(settings.apiKey ? { authorization: `Bearer ${settings.apiKey}` } : {}),
    },
    body: JSON.stringify({
      model: model ?? settings.model,
      messages,
      stream: true,
      temperature: TEMPERATURE,
      max_tokens: maxTokenCount,
      response_format: jsonSchema && { type: 'json_schema', json_schema: jsonSchema },
    }),
  });
  if (!response.ok || !response.body)
    throw new ModelServerError(`The model server responded with status ${response.status}`);
  return response.body;
}

/**
 * Yields the completion's text as it arrives. Throws on an error status, a timeout, an abort or a
 * stream that ends before `[DONE]`. Leaving the loop early aborts the request.
 */
export async function* streamCompletion(
  settings: ModelServerSettings,
  request: CompletionRequest,
): AsyncGenerator<string> {
  request.signal?.throwIfAborted();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutMs = request.timeoutMs ?? settings.timeoutMs;
  const timer = setTimeout(
    () => controller.abort(new ModelServerError(`The completion exceeded ${timeoutMs} ms`)),
    timeoutMs,
  );
  request.signal?.addEventListener('abort', abortRequest);
  try {
    const body = await sendRequest(settings, request, controller.signal);
    const events = body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream({ maxBufferSize: MAX_EVENT_LENGTH }));
    let completionLength = 0;
    for await (const { data } of events) {
      if (data === '[DONE]') return;
      const content = chunkSchema.parse(JSON.parse(data)).choices[0]?.delta?.content;
      if (!content) continue;
      completionLength += content.length;
      if (completionLength > MAX_COMPLETION_LENGTH)
        throw new ModelServerError(`The completion exceeded ${MAX_COMPLETION_LENGTH} characters`);
      yield content;
    }
    throw new ModelServerError('The completion stream ended before [DONE]');
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

/** Returns the whole completion. Throws as `streamCompletion` does. */
export async function requestCompletion(
  settings: ModelServerSettings,
  request: CompletionRequest,
): Promise<string> {
  let completion = '';
  for await (const content of streamCompletion(settings, request)) completion += content;
  return completion;
}
