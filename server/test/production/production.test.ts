import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request as requestHttp } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { createRevision, createSave } from '@evenweek/domain';
import { buildSymptomLog } from '@evenweek/domain/test';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createEmptyDatabase } from '../databases';
import { startSmtpServer } from '../smtpServer';
import { buildDeployment, startReplica } from './productionServer';

vi.setConfig({ testTimeout: 120_000 });

let deploymentDirectory;
beforeAll(async () => {
  deploymentDirectory = await buildDeployment();
});
afterAll(() => rm(deploymentDirectory, { recursive: true }));

function callApi(replica, path, { token, body } = {}) {
  return fetch(`${replica.url}${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
}

/** An empty database and an SMTP server, with a function that starts a replica on them. */
async function createCluster() {
  const { databaseUrl, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  const { smtpUrl, messages } = await startSmtpServer();
  return {
    databaseUrl,
    async addReplica() {
      const replica = await startReplica(deploymentDirectory, {
        DATABASE_URL: databaseUrl,
        SMTP_URL: smtpUrl,
        MAIL_FROM: 'hello@example.com',
      });
      onTestFinished(() => replica.stop('SIGKILL'));
      return replica;
    },
    async signIn(codeReplica, verifyReplica = codeReplica, email = 'sam@example.com') {
      await callApi(codeReplica, '/auth/code', { body: { email } });
      const [code] = messages.at(-1).text.match(/\d{6}/);
      return (await callApi(verifyReplica, '/auth/verify', { body: { email, code } })).json();
    },
  };
}

function createChanges(count, note = null) {
  return Array.from({ length: count }, () => ({
    ...createSave('symptomLog', buildSymptomLog({ note })),
    revision: createRevision(undefined, 1, randomUUID()),
  }));
}

/** Pushes 40 batches, 4 at a time, and retries each until it is acknowledged. `onProgress` runs after each acknowledgement. */
async function pushWithRetries(token, getReplica, onProgress) {
  const batches = Array.from({ length: 40 }, () => createChanges(20));
  const queue = [...batches];
  let acknowledgedCount = 0;
  let failureCount = 0;
  async function runWorker() {
    for (let changes = queue.shift(); changes && failureCount < 500; changes = queue.shift()) {
      const response = await callApi(getReplica(), '/sync', { token, body: { changes } }).catch(
        () => null,
      );
      if (response?.ok) {
        acknowledgedCount += 1;
        await onProgress(acknowledgedCount);
      } else {
        failureCount += 1;
        queue.push(changes);
        await sleep(20);
      }
    }
  }
  await Promise.all(Array.from({ length: 4 }, runWorker));
  return {
    failureCount,
    pushedIds: batches
      .flat()
      .map(({ id }) => id)
      .sort(),
  };
}

async function pullIds(replica, token) {
  const { changes } = await (await callApi(replica, '/sync', { token })).json();
  return changes.map(({ id }) => id).sort();
}

describe('deployment', () => {
  test('a missing variable stops the start and is named', async () => {
    await expect(
      startReplica(deploymentDirectory, {
        SMTP_URL: 'smtp://127.0.0.1',
        MAIL_FROM: 'a@example.com',
      }),
    ).rejects.toThrow(/DATABASE_URL/);
  });

  test('two replicas that start together migrate once and share sign-ins', async () => {
    const cluster = await createCluster();
    const [first, second] = await Promise.all([cluster.addReplica(), cluster.addReplica()]);

    const { token } = await cluster.signIn(first, second);

    expect((await callApi(first, '/account', { token })).status).toBe(200);
  });

  test('the build holds the food table, the catalogue and the coach’s topics', async () => {
    const cluster = await createCluster();
    const replica = await cluster.addReplica();
    const { token } = await cluster.signIn(replica);
    const getJson = async (path, body) => (await callApi(replica, path, { token, body })).json();

    expect((await getJson('/analyze/text', { text: 'two eggs and toast' })).items).toHaveLength(2);
    expect((await getJson('/catalogue.json')).meals.length).toBeGreaterThanOrEqual(150);
    expect(
      (await getJson('/coach/messages', { id: randomUUID(), text: 'Will I lose muscle?' })).reply
        .topicId,
    ).toBe('muscle-loss');
  });

  test('test logins do not work', async () => {
    const replica = await (await createCluster()).addReplica();
    const email = 'demo@evenweek.test';
    await callApi(replica, '/auth/code', { body: { email } });

    expect(
      (await callApi(replica, '/auth/verify', { body: { email, code: '000000' } })).status,
    ).toBe(401);
  });

  test('logs hold no address, token or health data', async () => {
    const cluster = await createCluster();
    const replica = await cluster.addReplica();
    const { token } = await cluster.signIn(replica);
    await callApi(replica, '/sync', { token, body: { changes: createChanges(1, 'private note') } });
    await callApi(replica, '/missing?text=private');

    await replica.stop('SIGTERM');

    expect(replica.logLines.join('\n')).toContain('/sync');
    expect(replica.logLines.join('\n')).not.toMatch(new RegExp(`sam@|private|nausea|${token}`));
  });
});

describe('faults', () => {
  test('killing one of two replicas during syncs loses and duplicates nothing', async () => {
    const cluster = await createCluster();
    const replicas = await Promise.all([cluster.addReplica(), cluster.addReplica()]);
    const { token } = await cluster.signIn(replicas[0]);
    let requestCount = 0;

    const { pushedIds, failureCount } = await pushWithRetries(
      token,
      () => replicas[requestCount++ % 2],
      (count) => count === 10 && replicas[0].stop('SIGKILL'),
    );

    expect(failureCount).toBeGreaterThan(0);
    expect(await pullIds(replicas[1], token)).toEqual(pushedIds);
  });

  test('cutting the database connections during syncs loses and duplicates nothing', async () => {
    const cluster = await createCluster();
    const replica = await cluster.addReplica();
    const { token } = await cluster.signIn(replica);
    const client = new pg.Client(cluster.databaseUrl);
    await client.connect();
    const cutConnections = () =>
      client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      );

    const { pushedIds, failureCount } = await pushWithRetries(
      token,
      () => replica,
      (count) => count % 5 === 0 && count < 40 && cutConnections(),
    );
    await client.end();

    expect(failureCount).toBeGreaterThan(0);
    expect(await pullIds(replica, token)).toEqual(pushedIds);
  });

  test('shutdown finishes a request that is in progress', async () => {
    const cluster = await createCluster();
    const replica = await cluster.addReplica();
    const { token } = await cluster.signIn(replica);
    const request = requestHttp(`${replica.url}/sync`, {
      method: 'POST',
      agent: false,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    });
    request.write('{"changes":');
    await vi.waitUntil(() => replica.logLines.some((line) => line.includes('/sync')), 10_000);

    const exit = replica.stop('SIGTERM');
    await sleep(200);
    request.end(`${JSON.stringify(createChanges(1))}}`);
    const [response] = await once(request, 'response');
    response.resume();

    expect([response.statusCode, await exit]).toEqual([200, 0]);
  });
});
