import { requireNativeModule } from 'expo';
import { addUserInteractionListener, createWidget } from 'expo-widgets';

import { IosDoseWidget } from './IosDoseWidget';
import { createIosSurfaces, type DoseQueueModule } from './iosSurfaces';
import type { SurfaceServices } from './types';
import { WIDGET_NAME } from './widgetStyle';

/** For iOS. Android has its own file, because importing the SwiftUI components needs their native views. */
export function createDeviceSurfaceServices(): SurfaceServices {
  return {
    surfaces: createIosSurfaces({
      doseQueue: requireNativeModule<DoseQueueModule>('DoseQueue'),
      widget: createWidget(WIDGET_NAME, IosDoseWidget),
      addWidgetTapListener: addUserInteractionListener,
    }),
  };
}
