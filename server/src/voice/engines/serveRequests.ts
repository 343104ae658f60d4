import { parentPort } from 'node:worker_threads';

/** Answers each request of a WorkerPool. An error ends the worker, and the pool replaces it. */
export function serveRequests<Request, Response>(
  handleRequest: (request: Request) => Response | Promise<Response>,
): void {
  parentPort?.on('message', async (request: Request) => {
    parentPort?.postMessage(await handleRequest(request));
  });
}
