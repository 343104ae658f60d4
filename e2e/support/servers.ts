import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

// __dirname is not valid when tsx imports this CommonJS module from a benchmark.
const DEV_DIRECTORY = path.dirname(require.resolve('../../dev/package.json'));

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the dev server with its own temporary database. `environment` adds to this process's variables. */
export async function startApi(environment: Record<string, string> = {}): Promise<RunningServer> {
  const child = fork(require.resolve('./serveApi.mts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  const url = await Promise.race([
    once(child, 'message').then(([message]) => String(message)),
    exit.then(([exitCode]) =>
      Promise.reject(new Error(`The API server exited with code ${exitCode}`)),
    ),
  ]);
  return {
    url,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

/** Exports and serves the browser preview. With PREVIEW_URL set, uses the preview that is already running there. */
export async function startPreview(): Promise<RunningServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(
    sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true, etag: true }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
