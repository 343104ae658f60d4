import { MINUTE_MS } from '@evenweek/domain';
import { useQuery } from '@tanstack/react-query';

import { useApi, type Schemas } from './client';

/** Returns the server's optional features; undefined while loading or offline. */
export function useCapabilities(): Schemas['Capabilities'] | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['capabilities'],
    queryFn: () => api.get('/capabilities'),
    staleTime: 10 * MINUTE_MS,
  }).data;
}
