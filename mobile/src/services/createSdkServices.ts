import { createDeviceCallServices } from './call/device';
import { createDeviceCoreServices } from './core/device';
import { createDeviceDocumentServices } from './documents/device';
import { createDeviceFileServices } from './files/device';
import { createDeviceNotificationServices } from './notifications/device';
import { createDevicePhotoServices } from './photos/device';
import type { SdkServices } from './services';

export function createSdkServices(apiUrl: string): SdkServices {
  return {
    ...createDeviceCoreServices(apiUrl),
    ...createDeviceCallServices(),
    ...createDeviceDocumentServices(),
    ...createDeviceFileServices(),
    ...createDeviceNotificationServices(),
    ...createDevicePhotoServices(),
  };
}
