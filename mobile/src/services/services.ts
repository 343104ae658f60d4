import { createRequiredContext } from '../createRequiredContext';
import type { BillingServices } from './billing/types';
import type { CallServices } from './call/types';
import type { CoreServices } from './core/types';
import type { DocumentServices } from './documents/types';
import type { FileServices } from './files/types';
import type { NotificationServices } from './notifications/types';
import type { PhotoServices } from './photos/types';
import type { SignInServices } from './signIn/types';
import type { SurfaceServices } from './surfaces/types';

/** Services that modules of the Expo SDK provide. */
export type SdkServices = CoreServices &
  CallServices &
  DocumentServices &
  FileServices &
  NotificationServices &
  PhotoServices;

/** Services that need custom native code, which Expo Go does not have. */
export type NativeServices = BillingServices & SignInServices & SurfaceServices;

/** Everything that the app needs from the platform. Each entry point builds one and passes it to `registerApp`. */
export type Services = SdkServices & NativeServices;

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
