import { externalDoseSchema, type ExternalDose } from '@evenweek/domain';
import type { Widget } from 'expo-widgets';

import type { IosWidgetProps } from './IosDoseWidget';
import type { Surfaces } from './types';
import { WIDGET_PALETTE } from './widgetStyle';

interface Subscription {
  remove: () => void;
}

/** Implemented in Swift by modules/dose-queue, for Siri and the watch. Every value is JSON text. */
export interface DoseQueueModule {
  publishSnapshot: (json: string) => void;
  readDoses: () => string[];
  removeDoses: (ids: readonly string[]) => void;
  addListener: (eventName: 'onDoseQueued', listener: () => void) => Subscription;
}

export interface IosSurfaceModules {
  doseQueue: DoseQueueModule;
  widget: Pick<Widget<IosWidgetProps>, 'getTimeline' | 'updateSnapshot'>;
  addWidgetTapListener: (listener: () => void) => Subscription;
}

/**
 * The widget's timeline has a single entry, which picks the current day when it renders. A tap is stored
 * only in the entry that was on screen, so a later entry would show a logged dose as overdue.
 */
export function createIosSurfaces({
  doseQueue,
  widget,
  addWidgetTapListener,
}: IosSurfaceModules): Surfaces {
  async function readWidgetProps(): Promise<IosWidgetProps> {
    const [entry] = await widget.getTimeline();
    return entry?.props ?? {};
  }

  function parseDoses(values: readonly unknown[]): ExternalDose[] {
    // An invalid dose stays in its queue, and does not hold up the others.
    return values.flatMap((value) => externalDoseSchema.safeParse(value).data ?? []);
  }

  return {
    platform: 'ios',
    async publishSnapshot(snapshot) {
      doseQueue.publishSnapshot(JSON.stringify(snapshot));
      const { taps = [] } = await readWidgetProps();
      widget.updateSnapshot({ snapshot, taps, palette: WIDGET_PALETTE });
    },
    async readQueuedDoses() {
      const { taps = [] } = await readWidgetProps();
      return parseDoses([
        ...taps,
        ...doseQueue.readDoses().map((json): unknown => JSON.parse(json)),
      ]);
    },
    async removeQueuedDoses(ids) {
      doseQueue.removeDoses(ids);
      const { taps = [], ...otherProps } = await readWidgetProps();
      widget.updateSnapshot({ ...otherProps, taps: taps.filter((tap) => !ids.includes(tap.id)) });
    },
    subscribe(listener) {
      const subscriptions = [
        doseQueue.addListener('onDoseQueued', listener),
        addWidgetTapListener(listener),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
