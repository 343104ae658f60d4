import { createFakeBillingServices } from './fakes/billing';
import { createFakeCallServices } from './fakes/call';
import { createFakeCoreServices } from './fakes/core';
import { createFakeDocumentServices } from './fakes/documents';
import { createFakeFileServices } from './fakes/files';
import { createFakeNotificationServices } from './fakes/notifications';
import { createFakePhotoServices } from './fakes/photos';
import { createFakeSignInServices } from './fakes/signIn';
import { createFakeSurfaceServices } from './fakes/surfaces';

/** The `Services`, with each fake's controls for tests. */
export type FakeServices = ReturnType<typeof createFakeCoreServices> &
  ReturnType<typeof createFakeCallServices> &
  ReturnType<typeof createFakePhotoServices> &
  ReturnType<typeof createFakeDocumentServices> &
  ReturnType<typeof createFakeNotificationServices> &
  ReturnType<typeof createFakeFileServices> &
  ReturnType<typeof createFakeBillingServices> &
  ReturnType<typeof createFakeSignInServices> &
  ReturnType<typeof createFakeSurfaceServices>;

export function createFakeServices(): FakeServices {
  return {
    ...createFakeCoreServices(),
    ...createFakeCallServices(),
    ...createFakePhotoServices(),
    ...createFakeDocumentServices(),
    ...createFakeNotificationServices(),
    ...createFakeFileServices(),
    ...createFakeBillingServices(),
    ...createFakeSignInServices(),
    ...createFakeSurfaceServices(),
  };
}
