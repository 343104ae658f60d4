import { router, type Href } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  createThemedStyles,
  IconTile,
  Row,
  Sheet,
  SPACING,
  Text,
  Touchable,
  type IconComponent,
  type Tone,
} from '@/design';
import { useProfile } from '@/features/profile/queries';
import { MeasurementSheet } from '@/features/progress/MeasurementSheet';
import { WaterSheet } from '@/features/water/WaterSheet';

/** Fits the longest label on one line. */
const MIN_TILE_WIDTH = 100;

/** The plus menu, or one of the sheets that it leads to. */
export type PlusSheetName = 'menu' | 'water' | 'measurement';

interface ActionTileProps {
  label: string;
  icon: IconComponent;
  tone: Tone;
  onPress: () => void;
}

function ActionTile({ label, icon, tone, onPress }: ActionTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} tone={tone} size={52} />
      <Text variant="captionStrong" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface PlusSheetProps {
  openSheet: PlusSheetName | null;
  onChange: (openSheet: PlusSheetName | null) => void;
}

export function PlusSheet({ openSheet, onChange }: PlusSheetProps): ReactNode {
  const styles = useStyles();
  const { cycleTracking } = useProfile();
  const closeSheet = (): void => onChange(null);

  function openScreen(href: Href): void {
    closeSheet();
    router.push(href);
  }

  return (
    <>
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title="Log something">
        <Row isWrapping style={styles.grid}>
          <ActionTile
            label="Dose"
            icon={Syringe}
            tone="primary"
            onPress={() => openScreen('/dose/log')}
          />
          <ActionTile
            label="Meal"
            icon={Utensils}
            tone="protein"
            onPress={() => openScreen('/meal/log')}
          />
          <ActionTile label="Water" icon={Droplet} tone="water" onPress={() => onChange('water')} />
          <ActionTile
            label="Symptom"
            icon={HeartPulse}
            tone="gentle"
            onPress={() => openScreen('/symptoms')}
          />
          <ActionTile
            label="Measurement"
            icon={Scale}
            tone="fibre"
            onPress={() => onChange('measurement')}
          />
          {cycleTracking && (
            <ActionTile
              label="Period"
              icon={CalendarHeart}
              tone="full"
              onPress={() => openScreen('/cycle')}
            />
          )}
        </Row>
      </Sheet>
      <WaterSheet isOpen={openSheet === 'water'} onClose={closeSheet} />
      <MeasurementSheet isOpen={openSheet === 'measurement'} onClose={closeSheet} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xxs,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
