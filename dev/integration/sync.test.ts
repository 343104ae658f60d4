import { createDeletion, createSave, DAY_MS, RECORD_TYPES } from '@evenweek/domain';
import {
  buildDoseLog,
  buildMealLog,
  buildMedication,
  buildSymptomLog,
  buildWaterLog,
} from '@evenweek/domain/test';
import { expect, test } from 'vitest';

import { RECORD_TABLES } from '@/db/recordTables';
import { outbox } from '@/db/tables/local';
import { readRejectedChanges, requeueRejectedChanges } from '@/sync/rejections';

import { createDevice } from './devices';
import { createTestServer } from '../../server/test/testServer';
import { createDemoHistory } from '../demo/createDemoHistory';

async function createDevices(...clockOffsetsMs) {
  const member = await (await createTestServer()).createMember();
  return Promise.all(
    clockOffsetsMs.map((offsetMs) => createDevice(member, () => Date.now() + offsetMs)),
  );
}

function readAll(device, type) {
  return device.store.db.select().from(RECORD_TABLES[type]).orderBy(RECORD_TABLES[type].id);
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

test('a second device receives a whole history unchanged', async () => {
  const [first, second] = await createDevices(0, 0);
  await first.store.writeRecords(
    createDemoHistory({ nowMs: Date.now(), timeZone: 'UTC', weekCount: 26 }),
  );

  await syncInOrder(first, second);

  for (const type of RECORD_TYPES)
    expect(await readAll(second, type)).toEqual(await readAll(first, type));
  expect((await readAll(second, 'waterLog')).length).toBeGreaterThan(1000);
});

test('water logged offline on two devices adds up', async () => {
  const [first, second] = await createDevices(0, 0);
  await first.store.writeRecords([createSave('waterLog', buildWaterLog({ ml: 250 }))]);
  await second.store.writeRecords([createSave('waterLog', buildWaterLog({ ml: 500 }))]);

  await syncInOrder(first, second, first);

  expect((await readAll(first, 'waterLog')).map((log) => log.ml).sort()).toEqual([250, 500]);
});

test('a deletion reaches a device that holds the old row', async () => {
  const [first, second] = await createDevices(0, 0);
  const log = buildSymptomLog();
  await first.store.writeRecords([createSave('symptomLog', log)]);
  await syncInOrder(first, second);

  await first.store.writeRecords([createDeletion('symptomLog', log.id)]);
  await syncInOrder(first, second, first);

  expect([await readAll(first, 'symptomLog'), await readAll(second, 'symptomLog')]).toEqual([
    [],
    [],
  ]);
});

test('Undo restores a record whose deletion has synced', async () => {
  const [first, second] = await createDevices(0, 0);
  const log = buildSymptomLog();
  await first.store.writeRecords([createSave('symptomLog', log)]);
  const undoWrites = await first.store.writeRecords([createDeletion('symptomLog', log.id)]);
  await syncInOrder(first, second);

  await first.store.writeRecords(undoWrites);
  await syncInOrder(first, second);

  expect(await readAll(second, 'symptomLog')).toEqual([log]);
});

test('an edit on a slow clock replaces the version that it edited', async () => {
  const [fastDevice, slowDevice] = await createDevices(365 * DAY_MS, -365 * DAY_MS);
  const log = buildWaterLog();
  await fastDevice.store.writeRecords([createSave('waterLog', log)]);
  await syncInOrder(fastDevice, slowDevice);

  await slowDevice.store.writeRecords([createSave('waterLog', { ...log, ml: 500 })]);
  await syncInOrder(slowDevice, fastDevice);

  expect(await readAll(fastDevice, 'waterLog')).toMatchObject([{ ml: 500 }]);
});

test('an edit made during a push is also sent', async () => {
  const [first, second] = await createDevices(0, 0);
  const log = buildWaterLog();
  await first.store.writeRecords([createSave('waterLog', log)]);
  const edits = [createSave('waterLog', { ...log, ml: 500 })];

  await first.sync({
    ...first.transport,
    async push(changes) {
      await first.store.writeRecords(edits.splice(0));
      return first.transport.push(changes);
    },
  });
  await second.sync();

  expect(await readAll(second, 'waterLog')).toMatchObject([{ ml: 500 }]);
});

test('a rejected record stays on the device and does not block the others', async () => {
  const [first, second] = await createDevices(0, 0);
  const dose = buildDoseLog({ medicationId: 'unknown' });
  await first.store.writeRecords([
    createSave('doseLog', dose),
    createSave('waterLog', buildWaterLog()),
  ]);

  await syncInOrder(first, second);

  expect(await readRejectedChanges(first.store.db)).toMatchObject([{ record: dose }]);
  expect(await readAll(second, 'waterLog')).toHaveLength(1);
});

test('a rejected record can be sent again', async () => {
  const [device] = await createDevices(0);
  await device.store.writeRecords([createSave('doseLog', buildDoseLog())]);
  await device.sync();

  await device.store.writeRecords([createSave('medication', buildMedication())]);
  await requeueRejectedChanges(device.store);
  await device.sync();

  expect(await device.store.db.select().from(outbox)).toEqual([]);
});

test('large records are split into requests under the size limit', async () => {
  const [first, second] = await createDevices(0, 0);
  const items = Array.from({ length: 100 }, () => ({
    name: '豆'.repeat(120),
    grams: 1,
    proteinG: 1,
    fibreG: 1,
    kcal: 1,
  }));
  await first.store.writeRecords(
    Array.from({ length: 60 }, () => createSave('mealLog', buildMealLog({ items }))),
  );

  await syncInOrder(first, second);

  expect(await readAll(second, 'mealLog')).toHaveLength(60);
});
