import type { SignInServices } from '@/services/signIn/types';

import { createFakeSignInServices } from '../../../mobile/test/fakes/signIn';

export function createStandInSignInServices(): SignInServices {
  return createFakeSignInServices();
}
