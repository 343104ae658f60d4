import type { NativeServices, SdkServices } from '@/services/services';

import { createStandInCoreServices } from './core';
import { createStandInCallServices } from './call';
import { createStandInPhotoServices } from './photos';
import { createStandInDocumentServices } from './documents';
import { createStandInNotificationServices } from './notifications';
import { createStandInFileServices } from './files';
import { createStandInBillingServices } from './billing';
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
