import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ear from 'lucide-react-native/icons/ear';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
  Touchable,
} from '@/design';

import { CallAvatar } from './CallAvatar';
import type { CallSession } from './session/callSession';
import type { CallState } from './session/callState';

const STATUSES = {
  connecting: { icon: PhoneOutgoing, label: 'Connecting' },
  listening: { icon: Ear, label: 'Listening' },
  thinking: { icon: Ellipsis, label: 'Thinking' },
  speaking: { icon: AudioLines, label: 'Speaking' },
  muted: { icon: MicOff, label: 'You’re muted' },
  waiting: { icon: Keyboard, label: 'Your turn' },
};

function getStatusName({
  phase,
  isMuted,
  microphoneStatus,
  canRecognize,
}: CallState): keyof typeof STATUSES {
  if (phase !== 'listening') return phase;
  if (microphoneStatus !== 'available' || !canRecognize) return 'waiting';
  return isMuted ? 'muted' : phase;
}

function CallSubtitle({
  connectedAtMs,
  ending,
}: Pick<CallState, 'connectedAtMs' | 'ending'>): ReactNode {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    if (connectedAtMs === null || ending) return;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - connectedAtMs) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [connectedAtMs, ending]);
  const duration = `${Math.floor(elapsedSeconds / 60)}:${String(elapsedSeconds % 60).padStart(2, '0')}`;
  return (
    <Text color="onHeroMuted" variant="caption" isTabular isCentered maxFontSizeMultiplier={1.4}>
      {connectedAtMs === null ? 'AI nutrition coach' : `AI nutrition coach · ${duration}`}
    </Text>
  );
}

interface CallHeaderProps {
  session: CallSession;
  state: CallState;
  /** Null hides the avatar, when the keyboard or large text needs its space. */
  avatarSize: number | null;
}

export function CallHeader({ session, state, avatarSize }: CallHeaderProps): ReactNode {
  const styles = useStyles();
  const status = STATUSES[getStatusName(state)];
  const isLive = state.ending === null;
  return (
    <Column gap="md" style={styles.header}>
      <View>
        <Text
          role="heading"
          variant="cardTitle"
          color="onHero"
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          Nora
        </Text>
        <CallSubtitle connectedAtMs={state.connectedAtMs} ending={state.ending} />
      </View>
      {avatarSize === null ? null : (
        <Touchable
          accessibilityLabel="Interrupt Nora"
          disabled={state.activeTurnId === null}
          onPress={() => session.interrupt()}
        >
          <CallAvatar session={session} size={avatarSize} isLive={isLive} />
        </Touchable>
      )}
      {isLive && (
        <Row gap="xs" style={styles.status}>
          <Icon icon={status.icon} color="onHero" size={SIZE.iconSmall} />
          <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1.4}>
            {status.label}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  status: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroOverlay,
  },
}));
