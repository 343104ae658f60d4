import { randomUUID } from 'node:crypto';

import { createSave } from '@evenweek/domain';
import { buildWaterLog } from '@evenweek/domain/test';
import { sql } from 'drizzle-orm';

import { serializeConnection } from './database';
import { migrateDatabase } from './migrateDatabase';
import { openStore } from './store';
import { outbox } from './tables/local';
import { waterLogs } from './tables/water';
import { createMemorySqlite } from '../../test/sqlJs';

const dependencies = { getNowMs: Date.now, createUuid: randomUUID };

function openConnection() {
  return createMemorySqlite().openDatabase('test.db');
}

/** Fails each statement that matches `pattern`, as if the app had stopped there. */
function failStatements(connection, pattern) {
  return {
    ...connection,
    executeSql: (text, params) =>
      pattern.test(text)
        ? Promise.reject(new Error('Stopped'))
        : connection.executeSql(text, params),
  };
}

test('a write that stops before its outbox entry stores nothing', async () => {
  const store = await openStore(
    failStatements(await openConnection(), /insert into "outbox"/),
    dependencies,
  );

  await expect(store.writeRecords([createSave('waterLog', buildWaterLog())])).rejects.toThrow();

  expect(await store.db.select().from(waterLogs)).toEqual([]);
});

test('an invalid record fails the whole write and names the field', async () => {
  const store = await openStore(await openConnection(), dependencies);
  const writes = [
    createSave('waterLog', buildWaterLog()),
    createSave('waterLog', buildWaterLog({ ml: -1 })),
  ];

  await expect(store.writeRecords(writes)).rejects.toThrow(/ml:/);

  expect(await store.db.select().from(outbox)).toEqual([]);
});

test('concurrent writes are all stored', async () => {
  const store = await openStore(await openConnection(), dependencies);

  await Promise.all(
    Array.from({ length: 20 }, () => store.writeRecords([createSave('waterLog', buildWaterLog())])),
  );

  expect(await store.db.select().from(waterLogs)).toHaveLength(20);
});

test('a read does not see the rows of a transaction that later fails', async () => {
  const store = await openStore(await openConnection(), dependencies);
  let read;

  const write = store.runTransaction(async (transaction) => {
    await transaction.insert(waterLogs).values(buildWaterLog());
    read = store.db.select().from(waterLogs).execute();
    await transaction.select().from(outbox);
    throw new Error('Stopped');
  });

  await expect(write).rejects.toThrow('Stopped');
  expect(await read).toEqual([]);
});

test('an interrupted migration runs again at the next start', async () => {
  const connection = await openConnection();
  await expect(
    openStore(failStatements(connection, /CREATE TABLE `water_logs`/), dependencies),
  ).rejects.toThrow();

  const store = await openStore(connection, dependencies);

  expect(await store.db.select().from(waterLogs)).toEqual([]);
});

test('a later migration keeps the stored rows', async () => {
  const database = serializeConnection(await openConnection());
  const migrations = [
    'create table notes (text text)',
    'alter table notes add column size integer',
  ];
  await migrateDatabase(database, migrations.slice(0, 1));
  await database.db.run(sql`insert into notes values ('kept')`);

  await migrateDatabase(database, migrations);

  expect(await database.db.values(sql`select * from notes`)).toEqual([['kept', null]]);
});
