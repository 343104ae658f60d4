import type { NativeServices, SdkServices } from '@/services/services';

import { createStandInBillingServices } from './billing';
import { createStandInCallServices } from './call';
import { createStandInCoreServices } from './core';
import { createStandInDocumentServices } from './documents';
import { createStandInFileServices } from './files';
import { createStandInNotificationServices } from './notifications';
import { createStandInPhotoServices } from './photos';
import { createStandInSignInServices } from './signIn';
import { createStandInSurfaceServices } from './surfaces';

/** For the browser preview. */
export function createStandInSdkServices(apiUrl: string): SdkServices {
  return {
    ...createStandInCoreServices(apiUrl),
    ...createStandInCallServices(),
    ...createStandInDocumentServices(),
    ...createStandInFileServices(),
    ...createStandInNotificationServices(),
    ...createStandInPhotoServices(),
  };
}

/** For the browser preview and Expo Go. */
export function createStandInNativeServices(): NativeServices {
  return {
    ...createStandInBillingServices(),
    ...createStandInSignInServices(),
    ...createStandInSurfaceServices(),
  };
}
