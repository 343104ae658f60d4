import type { ReactNode } from 'react';

import { Screen } from '@/design';
import { PremiumOffer } from '@/features/premium/PremiumOffer';

export default function Route(): ReactNode {
  return (
    <Screen title="Today" isTab>
      <PremiumOffer feature="plan" />
    </Screen>
  );
}
