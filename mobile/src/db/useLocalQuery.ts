import { keepPreviousData, useQuery, type QueryClient } from '@tanstack/react-query';

import type { Database } from './database';
import { useStore, type Store, type Topic } from './store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly Topic[] };
  }
}

export interface LocalQuery<Data> {
  /** A unique name, then every value that `read` depends on. */
  key: readonly [string, ...unknown[]];
  /** The query runs again after a change to any of these. */
  topics: readonly Topic[];
  /** Returns null, never undefined, for "nothing". */
  read: (db: Database) => Promise<Data>;
}

/** Reads from SQLite and follows changes. Returns undefined until the first read ends; a failure goes to the error boundary. */
export function useLocalQuery<Data>({ key, topics, read }: LocalQuery<Data>): Data | undefined {
  const { db } = useStore();
  const { data } = useQuery<Data>({
    queryKey: ['local', ...key],
    queryFn: () => read(db),
    meta: { topics },
    staleTime: Infinity,
    retry: false,
    throwOnError: true,
    placeholderData: keepPreviousData,
  });
  return data;
}

/** Refreshes the local queries that a change to `store` affects. Returns the unsubscribe function. */
export function refreshQueriesOnChange(store: Store, queryClient: QueryClient): () => void {
  return store.subscribe(({ topics }) => {
    const queries = queryClient.getQueryCache().findAll({
      predicate: (query) => query.meta?.topics?.some((topic) => topics.has(topic)) ?? false,
    });
    for (const query of queries) {
      const filters = { queryKey: query.queryKey, exact: true };
      // Invalidation alone does not restart a first read in progress, which may predate the change.
      void queryClient.cancelQueries(filters);
      // Without an observer the old result would be shown for a moment when a screen next opens.
      if (query.getObserversCount() === 0) queryClient.removeQueries(filters);
      else void queryClient.invalidateQueries(filters);
    }
  });
}

/** Resolves once no local query is running, including those that an earlier one's result starts. */
export async function waitForLocalQueries(queryClient: QueryClient): Promise<void> {
  for (;;) {
    // React Query delivers results to components in a timer of its own, which this one follows.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const queries = queryClient
      .getQueryCache()
      .findAll({ queryKey: ['local'], fetchStatus: 'fetching' });
    if (queries.length === 0) return;
    await Promise.allSettled(queries.map((query) => query.promise));
  }
}
