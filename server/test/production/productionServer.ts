import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import type { Environment } from '../../src/environment';
import { SERVER_DIRECTORY } from '../../src/paths';

/** Builds the server, and copies what a deployment needs to a temporary directory outside the checkout. */
export async function buildDeployment(): Promise<string> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
  const directory = await mkdtemp(path.join(tmpdir(), 'evenweek-deployment-'));
  for (const name of ['dist', 'migrations', 'package.json'])
    await cp(path.join(SERVER_DIRECTORY, name), path.join(directory, name), { recursive: true });
  await symlink(path.join(SERVER_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

export interface Replica {
  url: string;
  processId: number;
  logLines: string[];
  /** Sends `signal`, and returns the exit code, which is null after SIGKILL. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Starts the production build on a free loopback port. Rejects with the process's error output if it exits first. */
export function startReplica(
  deploymentDirectory: string,
  environment: Environment,
): Promise<Replica> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: deploymentDirectory,
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return (await exit)[0];
  }

  return new Promise((resolve, reject) => {
    void exit.then(() => reject(new Error(errorOutput)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const url = /Server listening at (http[^"]+)/.exec(line)?.[1];
      if (url) resolve({ url, processId: child.pid ?? 0, logLines, stop });
    });
  });
}
