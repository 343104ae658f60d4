import type { ReactNode } from 'react';

import { navigateBack } from '@/design';

import { Paywall } from './Paywall';

export function PaywallScreen(): ReactNode {
  return <Paywall onClose={navigateBack} />;
}
