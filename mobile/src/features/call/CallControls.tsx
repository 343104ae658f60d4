import Keyboard from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  type IconComponent,
} from '@/design';

import { CALL_COLORS } from './callColors';
import type { CallState } from './session/callState';

const CONTROL_SIZE = 68;

interface ControlProps {
  icon: IconComponent;
  label: string;
  accessibilityLabel?: string;
  variant?: 'normal' | 'selected' | 'hangUp';
  isDisabled?: boolean;
  onPress: () => void;
}

function Control({
  icon,
  label,
  accessibilityLabel = label,
  variant = 'normal',
  isDisabled = false,
  onPress,
}: ControlProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} disabled={isDisabled} onPress={onPress}>
      <View style={[styles.control, isDisabled && styles.disabled]}>
        <View style={[styles.circle, styles[variant]]}>
          <Icon icon={icon} color={variant === 'selected' ? 'onHeroInverse' : 'onHero'} size={26} />
        </View>
        <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface CallControlsProps {
  state: CallState;
  onToggleMute: () => void;
  onHangUp: () => void;
  onType: () => void;
}

export function CallControls({
  state,
  onToggleMute,
  onHangUp,
  onType,
}: CallControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xl" style={styles.controls}>
      <Control
        icon={MicOff}
        label={state.isMuted ? 'Unmute' : 'Mute'}
        variant={state.isMuted ? 'selected' : 'normal'}
        isDisabled={state.microphoneStatus !== 'available'}
        onPress={onToggleMute}
      />
      <Control
        icon={PhoneOff}
        label="End"
        accessibilityLabel="End call"
        variant="hangUp"
        onPress={onHangUp}
      />
      <Control
        icon={Keyboard}
        label="Type"
        accessibilityLabel="Type a question"
        isDisabled={state.phase === 'connecting'}
        onPress={onType}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { justifyContent: 'center', paddingTop: SPACING.sm },
  control: { minWidth: CONTROL_SIZE + SPACING.sm, alignItems: 'center', gap: 6 },
  circle: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  normal: { backgroundColor: colors.heroOverlay },
  selected: { backgroundColor: colors.onHero },
  hangUp: { backgroundColor: CALL_COLORS.hangUp },
  disabled: { opacity: 0.45 },
}));
