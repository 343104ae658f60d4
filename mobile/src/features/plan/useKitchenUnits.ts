import { getKitchenUnits, type KitchenUnits } from '@evenweek/domain';

import { useProfile } from '@/features/profile/queries';

export function useKitchenUnits(): KitchenUnits {
  return getKitchenUnits(useProfile());
}
