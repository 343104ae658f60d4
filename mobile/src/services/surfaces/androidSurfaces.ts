import { doseOfferSchema } from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetTaskHandler,
} from 'react-native-android-widget';

import { LOG_DOSE_ACTION, renderAndroidWidget } from './AndroidDoseWidget';
import type { Surfaces, WidgetHandler } from './types';
import { WIDGET_NAME } from './widgetStyle';

export function createWidgetTaskHandler(handler: WidgetHandler): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, clickAction, clickActionData, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const tap =
      clickAction === LOG_DOSE_ACTION
        ? {
            ...doseOfferSchema.parse(clickActionData),
            id: randomUUID(),
            takenAtMs: Date.now(),
            source: 'widget' as const,
          }
        : null;
    renderWidget(renderAndroidWidget(await handler(tap), widgetInfo.width, Date.now()));
  };
}

/** Android has no queue: a tap runs the app's JavaScript in the background, which writes the dose at once. */
export function createAndroidSurfaces(): Surfaces {
  return {
    platform: 'android',
    publishSnapshot: (snapshot) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: ({ width }) => renderAndroidWidget(snapshot, width, Date.now()),
      }),
    readQueuedDoses: async () => [],
    removeQueuedDoses: async () => undefined,
    subscribe: () => () => undefined,
    registerWidgetHandler: (handler) => registerWidgetTaskHandler(createWidgetTaskHandler(handler)),
    requestPinWidget: () => requestPinWidget({ widgetName: WIDGET_NAME }),
  };
}
