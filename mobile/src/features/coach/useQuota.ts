import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/client';
import { useIsPremium } from '@/features/premium/useIsPremium';
import { useToday } from '@/services/clock';
import { useIsOnline } from '@/services/useIsOnline';

export const QUOTA_QUERY_KEY = ['coachQuota'];

/** Returns the free messages left today; undefined for a subscriber, and until the server has said. */
export function useRemainingMessageCount(): number | undefined {
  const api = useApi();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: [...QUOTA_QUERY_KEY, useToday()],
    queryFn: () => api.get('/coach/quota'),
    enabled: !isPremium && isOnline,
  });
  return isPremium ? undefined : data?.quota?.remainingCount;
}
