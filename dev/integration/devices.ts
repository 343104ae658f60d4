import { randomUUID } from 'node:crypto';

import { openStore, type Store } from '@/db/store';
import { pullChanges } from '@/sync/pullChanges';
import { pushOutbox } from '@/sync/pushOutbox';
import type { SyncTransport } from '@/sync/transport';

import { createMemorySqlite } from '../../mobile/test/sqlJs';
import type { TestMember } from '../../server/test/testServer';

/** The app's real store and sync code on real SQLite, connected to the real server. */
export interface Device {
  store: Store;
  transport: SyncTransport;
  sync: (transport?: SyncTransport) => Promise<void>;
}

export async function createDevice(
  member: TestMember,
  getNowMs: () => number = Date.now,
): Promise<Device> {
  const store = await openStore(await createMemorySqlite().openDatabase('device.db'), {
    getNowMs,
    createUuid: randomUUID,
  });
  const transport: SyncTransport = {
    push: async (changes) =>
      (await member.request({ method: 'POST', url: '/sync', payload: { changes } })).json()
        .rejections,
    pull: async (cursor) => (await member.request({ url: `/sync?since=${cursor}` })).json(),
  };
  return {
    store,
    transport,
    async sync(syncTransport = transport) {
      await pushOutbox(store, syncTransport);
      await pullChanges(store, syncTransport);
    },
  };
}
