import type { DocumentServices } from './types';

export function createDeviceDocumentServices(): DocumentServices {
  return {};
}
