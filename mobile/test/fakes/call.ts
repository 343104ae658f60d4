import type { CallServices } from '@/services/call/types';

export function createFakeCallServices(): CallServices {
  return {};
}
