import type { CallServices } from './types';

export function createDeviceCallServices(): CallServices {
  return {};
}
