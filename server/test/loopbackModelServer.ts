import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import type { ModelMessage } from '../src/modelServer/modelServer';

export interface RecordedCompletionRequest {
  path: string | undefined;
  authorization: string | undefined;
  body: { model?: string; messages: ModelMessage[]; response_format?: unknown };
}

export interface LoopbackModelServer {
  url: string;
  requests: RecordedCompletionRequest[];
}

export type CompletionHandler = (
  response: ServerResponse,
  request: RecordedCompletionRequest,
) => void;

export function formatCompletionEvent(content: string): string {
  return `data: ${JSON.stringify({ choices: [{ delta: { content } }] })}\n\n`;
}

/** Returns a handler that streams `text` a word at a time. */
export function streamText(text: string): CompletionHandler {
  return (response) => {
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    for (const word of text.split(/(?= )/)) response.write(formatCompletionEvent(word));
    response.end('data: [DONE]\n\n');
  };
}

/** Starts an OpenAI-compatible server on the loopback interface, and closes it when the current test ends. */
export async function startLoopbackModelServer(
  handleCompletion: CompletionHandler,
): Promise<LoopbackModelServer> {
  const requests: RecordedCompletionRequest[] = [];
  const server = createServer(async (request, response) => {
    const recordedRequest = {
      path: request.url,
      authorization: request.headers.authorization,
      body: (await json(request)) as RecordedCompletionRequest['body'],
    };
    requests.push(recordedRequest);
    handleCompletion(response, recordedRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
