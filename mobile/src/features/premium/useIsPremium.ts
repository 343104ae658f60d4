import { isPremiumActive } from '@evenweek/domain';
import { useSyncExternalStore } from 'react';

import { useAccount } from '@/features/account/sessionManager';
import { useClock } from '@/services/clock';

export function useIsPremium(): boolean {
  const { premiumExpiresAtMs } = useAccount();
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () =>
    isPremiumActive(premiumExpiresAtMs, clock.getSnapshot().nowMs),
  );
}
