import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Local queries need no connection, and a request made offline should fail at once, not pause.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
}
