import type { PhotoServices } from '@/services/photos/types';

export function createStandInPhotoServices(): PhotoServices {
  return {};
}
