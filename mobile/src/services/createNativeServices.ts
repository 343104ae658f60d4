import { createDeviceBillingServices } from './billing/device';
import { createDeviceSignInServices } from './signIn/device';
import { createDeviceSurfaceServices } from './surfaces/device';
import type { NativeServices } from './services';

export function createNativeServices(): NativeServices {
  return {
    ...createDeviceBillingServices(),
    ...createDeviceSignInServices(),
    ...createDeviceSurfaceServices(),
  };
}
