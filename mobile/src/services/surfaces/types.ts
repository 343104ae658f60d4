import type { ExternalDose, SurfaceSnapshot } from '@evenweek/domain';

/** Handles `tap`, if there was one, and returns what the widget should show. */
export type WidgetHandler = (tap: ExternalDose | null) => Promise<SurfaceSnapshot>;

/** The widget, the watch and the voice assistant. */
export interface Surfaces {
  platform: 'ios' | 'android';
  /** Replaces what the surfaces show. Queued doses are kept. */
  publishSnapshot: (snapshot: SurfaceSnapshot) => Promise<void>;
  /** iOS surfaces cannot reach the database, so their taps wait in a queue until they are removed. */
  readQueuedDoses: () => Promise<ExternalDose[]>;
  removeQueuedDoses: (ids: readonly string[]) => Promise<void>;
  /** Reports a dose that is queued while the app runs. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Android only: the system runs `handler` in the background for each tap and periodic update. */
  registerWidgetHandler?: (handler: WidgetHandler) => void;
  /** Android only. Returns false when the launcher cannot add a widget on request. */
  requestPinWidget?: () => Promise<boolean>;
}

export interface SurfaceServices {
  surfaces: Surfaces;
}
