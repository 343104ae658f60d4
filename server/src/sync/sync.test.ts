import { randomUUID } from 'node:crypto';

import { createDeletion, createRevision, createSave } from '@evenweek/domain';
import {
  buildDoseLog,
  buildMealLog,
  buildMedication,
  buildProfile,
  buildSymptomLog,
  buildWaterLog,
} from '@evenweek/domain/test';
import { describe, expect, test } from 'vitest';

import { writeRecords } from './storeChanges';
import { createTestServer } from '../../test/testServer';
import { symptomLogs } from '../db/tables/progress';

function createChange(write, clockMs = 1000) {
  return { ...write, revision: createRevision(undefined, clockMs, randomUUID()) };
}

function push(member, ...changes) {
  return member.request({ method: 'POST', url: '/sync', payload: { changes } });
}

async function pull(member, since = 0) {
  return (await member.request({ url: `/sync?since=${since}` })).json();
}

async function createMember() {
  return (await createTestServer()).createMember();
}

describe('push and pull', () => {
  test('a pulled record equals the pushed one', async () => {
    const member = await createMember();
    const changes = [
      createSave('profile', buildProfile()),
      createSave('medication', buildMedication()),
      createSave('doseLog', buildDoseLog({ doseMg: 0.125 })),
      createSave('mealLog', buildMealLog()),
    ].map((write) => createChange(write));

    await push(member, ...changes);

    expect((await pull(member)).changes).toEqual(changes);
  });

  test('a change that is pushed twice is stored once', async () => {
    const member = await createMember();
    const [first, second] = [buildWaterLog(), buildWaterLog()].map((log) =>
      createChange(createSave('waterLog', log)),
    );

    await push(member, first, second);
    await push(member, second);

    expect(await pull(member)).toEqual({ changes: [first, second], cursor: 2, hasMore: false });
  });

  test('an older copy does not restore a deleted record', async () => {
    const member = await createMember();
    const log = buildSymptomLog();
    await push(member, createChange(createDeletion('symptomLog', log.id), 2000));

    await push(member, createChange(createSave('symptomLog', log), 1000));

    expect((await pull(member)).changes).toMatchObject([{ id: log.id, data: null }]);
  });

  test('a later write restores a deleted record', async () => {
    const member = await createMember();
    const log = buildSymptomLog();
    await push(member, createChange(createDeletion('symptomLog', log.id), 2000));

    await push(member, createChange(createSave('symptomLog', log), 3000));

    expect((await pull(member)).changes).toMatchObject([{ data: log }]);
  });

  test('a deletion keeps no content', async () => {
    const { createMember, dependencies } = await createTestServer();
    const log = buildSymptomLog({ note: randomUUID() });
    const member = await createMember({ records: [createSave('symptomLog', log)] });

    await push(member, createChange(createDeletion('symptomLog', log.id), Date.now() + 1000));

    expect(JSON.stringify(await dependencies.database.select().from(symptomLogs))).not.toContain(
      log.note,
    );
  });

  test('concurrent pushes by one member are all delivered', async () => {
    const member = await createMember();
    const changes = Array.from({ length: 20 }, () =>
      createChange(createSave('waterLog', buildWaterLog())),
    );

    await Promise.all(changes.map((change) => push(member, change)));

    expect(await pull(member)).toMatchObject({
      changes: expect.arrayContaining(changes),
      cursor: changes.length,
    });
  });

  test('the newest of concurrent writes to one record is kept', async () => {
    const member = await createMember();
    const log = buildWaterLog();
    const changes = [500, 400, 300, 200, 100].map((ml) =>
      createChange(createSave('waterLog', { ...log, ml }), ml),
    );

    await Promise.all(changes.map((change) => push(member, change)));

    expect((await pull(member)).changes).toEqual([changes[0]]);
  });

  test('a pull is paged', async () => {
    const member = await createMember();
    for (const count of [500, 500, 1])
      await push(
        member,
        ...Array.from({ length: count }, () =>
          createChange(createSave('waterLog', buildWaterLog())),
        ),
      );

    const firstPage = await pull(member);
    const secondPage = await pull(member, firstPage.cursor);

    expect(
      [firstPage, secondPage].map(({ changes, hasMore }) => [changes.length, hasMore]),
    ).toEqual([
      [1000, true],
      [1, false],
    ]);
  });

  test('a transaction that starts first and commits late is still delivered', async () => {
    const { createMember, dependencies } = await createTestServer();
    const member = await createMember();
    const [slowLog, fastLog] = [buildWaterLog(), buildWaterLog()];
    let fastPush;
    let earlyPage;

    await dependencies.database.transaction(async (transaction) => {
      await writeRecords({ ...dependencies, database: transaction }, member.id, [
        createSave('waterLog', slowLog),
      ]);
      fastPush = push(member, createChange(createSave('waterLog', fastLog)));
      await Promise.race([fastPush, new Promise((resolve) => setTimeout(resolve, 200))]);
      earlyPage = await pull(member);
    });
    await fastPush;
    const laterPage = await pull(member, earlyPage.cursor);

    expect([...earlyPage.changes, ...laterPage.changes].map(({ id }) => id)).toEqual([
      slowLog.id,
      fastLog.id,
    ]);
  });
});

describe('isolation', () => {
  test('a member does not receive another member’s records', async () => {
    const { createMember } = await createTestServer();
    await createMember({ records: [createSave('waterLog', buildWaterLog())] });

    expect((await pull(await createMember())).changes).toEqual([]);
  });

  test('writing another member’s id and userId leaves their record unchanged', async () => {
    const { createMember } = await createTestServer();
    const log = buildWaterLog();
    const owner = await createMember({ records: [createSave('waterLog', log)] });

    await push(
      await createMember(),
      createChange(
        createSave('waterLog', { ...log, ml: 999, userId: owner.id }),
        Date.now() + 1000,
      ),
    );

    expect((await pull(owner)).changes).toMatchObject([{ data: log }]);
  });

  test('a dose with another member’s medicationId is rejected', async () => {
    const { createMember } = await createTestServer();
    await createMember({ records: [createSave('medication', buildMedication({ id: 'theirs' }))] });

    const response = await push(
      await createMember(),
      createChange(createSave('doseLog', buildDoseLog({ medicationId: 'theirs' }))),
    );

    expect(response.json().rejections).toMatchObject([
      { reason: expect.stringContaining('medicationId') },
    ]);
  });

  test('sync cannot grant premium', async () => {
    const member = await createMember();

    await push(
      member,
      createChange(
        createSave('profile', { ...buildProfile(), premiumExpiresAtMs: 9e12, premium: true }),
      ),
    );

    expect((await member.request({ url: '/account' })).json().premiumExpiresAtMs).toBeNull();
  });
});

describe('invalid input', () => {
  test.each([
    ['ml', createSave('waterLog', buildWaterLog({ ml: -1 }))],
    ['localDate', createSave('waterLog', buildWaterLog({ localDate: '2027-02-30' }))],
    ['note', createSave('symptomLog', buildSymptomLog({ note: 'a\0b' }))],
    ['type', { type: 'users', id: 'x', data: {} }],
    ['id', { type: 'waterLog', id: 'other', data: buildWaterLog() }],
  ])(
    'a record with an invalid %s is rejected without blocking the batch',
    async (fieldName, write) => {
      const member = await createMember();
      const validChange = createChange(createSave('waterLog', buildWaterLog()));

      const response = await push(member, createChange(write), validChange);

      expect(response.json().rejections).toMatchObject([
        { id: write.id, reason: expect.stringMatching(`^${fieldName}:`) },
      ]);
      expect((await pull(member)).changes).toEqual([validChange]);
    },
  );

  test('more than 500 changes get 413', async () => {
    const changes = Array.from({ length: 501 }, () =>
      createChange(createSave('waterLog', buildWaterLog())),
    );

    expect((await push(await createMember(), ...changes)).statusCode).toBe(413);
  });

  test('a body over 1 MB gets 413', async () => {
    const change = createChange(
      createSave('symptomLog', buildSymptomLog({ note: 'x'.repeat(1_100_000) })),
    );

    expect((await push(await createMember(), change)).statusCode).toBe(413);
  });

  test('an invalid cursor gets a 400 that names it', async () => {
    const response = await (await createMember()).request({ url: '/sync?since=yesterday' });

    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining('since'),
    ]);
  });
});
