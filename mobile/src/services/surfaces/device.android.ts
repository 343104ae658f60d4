import { createAndroidSurfaces } from './androidSurfaces';
import type { SurfaceServices } from './types';

export function createDeviceSurfaceServices(): SurfaceServices {
  return { surfaces: createAndroidSurfaces() };
}
