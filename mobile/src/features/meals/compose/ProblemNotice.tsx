import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Button, Notice, type IconComponent } from '@/design';
import { useServices } from '@/services/services';

const PROBLEMS = {
  needsConnection: {
    icon: WifiOff,
    title: 'Needs connection',
    message:
      'Your draft is safe on this phone. Recent meals, favourites and manual entry work offline.',
  },
  unidentified: {
    icon: SearchX,
    title: 'Couldn’t identify — describe it instead.',
    message: 'Name each food simply, such as “two eggs and toast”, or search for it.',
  },
  cameraDenied: {
    icon: CameraOff,
    title: 'Evenweek can’t use the camera',
    message:
      'Allow the camera in Settings to photograph your plate. You can still describe your meal or choose a photo.',
  },
  photoUnreadable: {
    icon: CameraOff,
    title: 'Couldn’t get that photo',
    message: 'Try another one, or describe your meal.',
  },
  photoNotAnalysed: {
    icon: CircleAlert,
    title: 'Couldn’t analyse the photo just now',
    message: 'Add a few words about it, and the photo stays with your meal.',
  },
  tooManyRequests: {
    icon: CircleAlert,
    title: 'That’s a lot of meals at once',
    message: 'Wait a minute, then try again.',
  },
  refused: {
    icon: CircleAlert,
    title: 'Couldn’t read that',
    message: 'Try different words, or search for each food.',
  },
} satisfies Record<string, { icon: IconComponent; title: string; message: string }>;

export type MealProblem = keyof typeof PROBLEMS;

export function ProblemNotice({ problem }: { problem: MealProblem }): ReactNode {
  const { openAppSettings } = useServices();
  return (
    <Notice tone="full" {...PROBLEMS[problem]}>
      {problem === 'cameraDenied' && (
        <Button label="Open Settings" variant="outline" isCompact onPress={openAppSettings} />
      )}
    </Notice>
  );
}
