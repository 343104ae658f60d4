import type { RecordChange } from '@evenweek/domain';

import type { ApiClient, ResponseBody } from '@/api/client';

export type Rejection = ResponseBody<'/sync', 'post'>['rejections'][number];

export interface ChangePage {
  changes: RecordChange[];
  cursor: number;
  hasMore: boolean;
}

export interface SyncTransport {
  push: (changes: RecordChange[]) => Promise<Rejection[]>;
  pull: (cursor: number) => Promise<ChangePage>;
}

export function createSyncTransport(api: ApiClient): SyncTransport {
  return {
    push: async (changes) => (await api.post('/sync', { changes })).rejections,
    // The server validated each record's data when it was stored.
    pull: async (since) => (await api.get('/sync', { params: { since } })) as ChangePage,
  };
}
