import { formatVolume, getGlassVolumeMl } from '@evenweek/domain';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, type ButtonProps } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/services';

import { recordWater } from './recordWater';

export function WaterButton({ style }: Pick<ButtonProps, 'style'>): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const { volumeUnit } = useProfile();
  const glassMl = getGlassVolumeMl(volumeUnit);
  const amount = formatVolume(glassMl, volumeUnit);
  return (
    <Button
      label={`+${amount}`}
      accessibilityLabel={`Log ${amount} of water`}
      icon={Droplet}
      variant="soft"
      style={style}
      onPress={() => recordWater(store, glassMl, volumeUnit, getCurrentMoment(locale))}
    />
  );
}
