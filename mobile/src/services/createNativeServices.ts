import { createDeviceBillingServices } from './billing/device';
import type { NativeServices } from './services';
import { createDeviceSignInServices } from './signIn/device';
import { createDeviceSurfaceServices } from './surfaces/device';

export function createNativeServices(): NativeServices {
  return {
    ...createDeviceBillingServices(),
    ...createDeviceSignInServices(),
    ...createDeviceSurfaceServices(),
  };
}
