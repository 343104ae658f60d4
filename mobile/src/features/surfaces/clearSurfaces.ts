import { createSignedOutSnapshot } from '@evenweek/domain';

import type { Surfaces } from '@/services/surfaces/types';

/** Removes the member's data from the widget, the watch and the assistant's queue. */
export async function clearSurfaces(surfaces: Surfaces): Promise<void> {
  await surfaces.publishSnapshot(createSignedOutSnapshot());
  const queuedDoses = await surfaces.readQueuedDoses();
  await surfaces.removeQueuedDoses(queuedDoses.map(({ id }) => id));
}
