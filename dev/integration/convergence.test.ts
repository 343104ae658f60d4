import { createDeletion, createSave, DAY_MS } from '@evenweek/domain';
import { buildWaterLog } from '@evenweek/domain/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { outbox, recordRevisions } from '@/db/tables/local';
import { waterLogs } from '@/db/tables/water';

import { createDevice } from './devices';
import { createTestServer } from '../../server/test/testServer';

const DEVICE_COUNT = 3;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  recordIndex: fc.nat(3),
  action: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'losePushRequest',
    'losePushResponse',
    'losePullResponse',
  ),
});
const clockOffsetsArbitrary = fc.array(fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

class LostMessageError extends Error {}

async function loseMessage() {
  throw new LostMessageError();
}

function createFaultyTransport(transport, action) {
  if (action === 'losePushRequest') return { ...transport, push: loseMessage };
  if (action === 'losePushResponse')
    return { ...transport, push: (changes) => transport.push(changes).then(loseMessage) };
  if (action === 'losePullResponse')
    return { ...transport, pull: (cursor) => transport.pull(cursor).then(loseMessage) };
  return transport;
}

function readLogs(device) {
  return device.store.db.select().from(waterLogs).orderBy(waterLogs.id);
}

/** Runs one step, and returns the write that it made with that write's revision, if any. */
async function runStep(device, { action, recordIndex }, stepIndex) {
  const logs = await readLogs(device);
  const log = logs[recordIndex % logs.length];
  const ml = 10 + stepIndex;
  const write = {
    create: createSave('waterLog', buildWaterLog({ id: `log-${100 + stepIndex}`, ml })),
    edit: log && createSave('waterLog', { ...log, ml }),
    delete: log && createDeletion('waterLog', log.id),
  }[action];
  if (!write) {
    await device
      .sync(createFaultyTransport(device.transport, action))
      .catch((error) => expect(error).toBeInstanceOf(LostMessageError));
    return [];
  }
  const findRevision = async () =>
    (await device.store.db.select().from(recordRevisions)).find(({ id }) => id === write.id)
      ?.revision ?? '';
  const editedRevision = await findRevision();
  await device.store.writeRecords([write]);
  const revision = await findRevision();
  expect(revision > editedRevision).toBe(true);
  return [{ ...write, revision }];
}

function selectLatestRecords(changes) {
  const oldestFirst = changes.toSorted((first, second) =>
    first.revision < second.revision ? -1 : 1,
  );
  const latestById = new Map(oldestFirst.map((change) => [change.id, change.data]));
  return [...latestById.values()]
    .filter(Boolean)
    .sort((first, second) => first.id.localeCompare(second.id));
}

test('three devices with skewed clocks and lost messages converge on the latest write of each record', async () => {
  const server = await createTestServer();
  const property = fc.asyncProperty(
    clockOffsetsArbitrary,
    fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }),
    async (clockOffsetsMs, steps) => {
      const member = await server.createMember();
      const devices = await Promise.all(
        clockOffsetsMs.map((offsetMs) =>
          createDevice(member, () => Date.UTC(2027, 0, 11) + offsetMs),
        ),
      );
      const changes = [];

      for (const [stepIndex, step] of steps.entries())
        changes.push(...(await runStep(devices[step.deviceIndex], step, stepIndex)));
      for (const device of [...devices, ...devices]) await device.sync();

      for (const device of devices) {
        expect(await readLogs(device)).toEqual(selectLatestRecords(changes));
        expect(await device.store.db.select().from(outbox)).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 60 });
});
