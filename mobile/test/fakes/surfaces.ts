import type { ExternalDose, SurfaceSnapshot } from '@evenweek/domain';

import type { Surfaces, SurfaceServices, WidgetHandler } from '@/services/surfaces/types';

export interface FakeSurfaces extends Surfaces {
  publishedSnapshot: SurfaceSnapshot | null;
  queuedDoses: ExternalDose[];
  widgetHandler: WidgetHandler | null;
  /** Queues a tap as a surface would, and notifies the subscribers. */
  queueDose: (dose: ExternalDose) => void;
}

export function createFakeSurfaceServices(): SurfaceServices & { surfaces: FakeSurfaces } {
  const listeners = new Set<() => void>();
  const surfaces: FakeSurfaces = {
    platform: 'ios',
    publishedSnapshot: null,
    queuedDoses: [],
    widgetHandler: null,
    async publishSnapshot(snapshot) {
      surfaces.publishedSnapshot = snapshot;
    },
    readQueuedDoses: async () => [...surfaces.queuedDoses],
    async removeQueuedDoses(ids) {
      surfaces.queuedDoses = surfaces.queuedDoses.filter(({ id }) => !ids.includes(id));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    registerWidgetHandler(handler) {
      surfaces.widgetHandler = handler;
    },
    queueDose(dose) {
      surfaces.queuedDoses.push(dose);
      for (const listener of listeners) listener();
    },
  };
  return { surfaces };
}
