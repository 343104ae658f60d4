import type { SurfaceServices } from '@/services/surfaces/types';

import { createFakeSurfaceServices } from '../../../mobile/test/fakes/surfaces';

export function createStandInSurfaceServices(): SurfaceServices {
  return createFakeSurfaceServices();
}
