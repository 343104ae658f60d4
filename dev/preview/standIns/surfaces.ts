import type { SurfaceServices } from '@/services/surfaces/types';

import { createFakeSurfaceServices } from '../../../mobile/test/fakes/surfaces';

/** The fake's controls are global, for the debugger's console and for screenshots. */
export function createStandInSurfaceServices(): SurfaceServices {
  const services = createFakeSurfaceServices();
  Object.assign(globalThis, { fakeSurfaces: services.surfaces });
  return services;
}
