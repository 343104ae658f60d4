import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import Watch from 'lucide-react-native/icons/watch';

import type { IconComponent, Tone } from '@/design';
import type { Surfaces } from '@/services/surfaces/types';

export interface SurfaceGuide {
  icon: IconComponent;
  tone: Tone;
  title: string;
  steps: readonly string[];
}

export const SURFACE_GUIDES: Record<Surfaces['platform'], readonly SurfaceGuide[]> = {
  ios: [
    {
      icon: LayoutGrid,
      tone: 'primary',
      title: 'Home Screen widget',
      steps: [
        'Touch and hold an empty part of your Home Screen.',
        'Tap Edit, then Add Widget, and search for Evenweek.',
        'Choose a size, then tap Add Widget.',
      ],
    },
    {
      icon: Watch,
      tone: 'protein',
      title: 'Apple Watch',
      steps: [
        'Open the Watch app on your iPhone.',
        'Under Available Apps, tap Install beside Evenweek.',
        'Open it on your watch and tap Log. Your iPhone can be out of range.',
      ],
    },
    {
      icon: Mic,
      tone: 'gentle',
      title: 'Siri',
      steps: [
        'Say “Log my dose in Evenweek”. There’s nothing to set up.',
        'Siri tells you the amount it logged.',
      ],
    },
  ],
  android: [
    {
      icon: LayoutGrid,
      tone: 'primary',
      title: 'Home screen widget',
      steps: [
        'Touch and hold an empty part of your home screen.',
        'Tap Widgets and find Evenweek.',
        'Drag it into place, and resize it if you like.',
      ],
    },
    {
      icon: Watch,
      tone: 'protein',
      title: 'Wear OS watch',
      steps: [
        'Turn on dose reminders in Evenweek’s settings.',
        'In your watch’s phone app, allow notifications from Evenweek.',
        'When the reminder reaches your wrist, tap Log dose.',
      ],
    },
    {
      icon: Mic,
      tone: 'gentle',
      title: 'Google Assistant',
      steps: [
        'Say “Open log my dose in Evenweek”, or touch and hold the app’s icon and choose Log dose.',
        'Check the amount, then tap Log.',
      ],
    },
  ],
};
