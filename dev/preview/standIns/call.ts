import type { CallServices } from '@/services/call/types';

export function createStandInCallServices(): CallServices {
  return {};
}
