import { router } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
} from '@/design';
import { useServices } from '@/services/services';

import { ENDING_TEXTS, INPUT_NOTICES, INTRODUCTION, type EndingText } from './callText';
import type { CallEnding, CallState } from './session/callState';

function CallPanel({
  icon,
  title,
  message,
  children,
}: EndingText & { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" aria-live="polite" style={styles.panel}>
      <Row gap="md" style={styles.panelContent}>
        <View style={styles.panelIcon}>
          <Icon icon={icon} color="spokenWordTint" size={SIZE.iconLarge} />
        </View>
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="cardTitle" color="onHero" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text color="onHeroMuted" maxFontSizeMultiplier={1.5}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Fills the transcript's space until there is one. */
export function CallIntroduction(): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" isFlexible style={styles.introduction}>
      <Text variant="heading" color="onHero" isCentered maxFontSizeMultiplier={1.3}>
        {INTRODUCTION.title}
      </Text>
      <Text color="onHeroMuted" isCentered maxFontSizeMultiplier={1.3}>
        {INTRODUCTION.message}
      </Text>
    </Column>
  );
}

export function getInputProblem({
  microphoneStatus,
  canRecognize,
}: CallState): keyof typeof INPUT_NOTICES | null {
  if (!canRecognize) return 'noRecognition';
  return microphoneStatus === 'available' ? null : microphoneStatus;
}

/** Explains why Nora cannot take spoken questions. */
export function InputNotice({ problem }: { problem: keyof typeof INPUT_NOTICES }): ReactNode {
  const { openAppSettings } = useServices();
  return (
    <CallPanel icon={MicOff} {...INPUT_NOTICES[problem]}>
      {problem === 'denied' && (
        <Button label="Open Settings" variant="hero" isCompact onPress={openAppSettings} />
      )}
    </CallPanel>
  );
}

export function HelpLines({ helpLines }: Pick<CallState, 'helpLines'>): ReactNode {
  const styles = useStyles();
  const { openUrl } = useServices();
  return helpLines.map(({ label, phoneNumber }) => (
    <Button
      key={phoneNumber}
      label={label}
      icon={Phone}
      variant="danger"
      onPress={() => openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`)}
      style={styles.inset}
    />
  ));
}

interface EndingNoticeProps {
  ending: CallEnding;
  hasTranscript: boolean;
  onCallAgain: () => void;
  onClose: () => void;
}

export function EndingNotice({
  ending,
  hasTranscript,
  onCallAgain,
  onClose,
}: EndingNoticeProps): ReactNode {
  const styles = useStyles();
  const text = ENDING_TEXTS[ending];
  const isTranscriptKept = hasTranscript && ending !== 'account_deleted';
  return (
    <>
      <CallPanel
        {...text}
        message={
          isTranscriptKept
            ? `${text.message} What was said is kept in your messages.`
            : text.message
        }
      />
      <Column gap="sm" style={styles.inset}>
        {ending === 'premium_required' ? (
          <Button label="See Premium" variant="hero" onPress={() => router.push('/paywall')} />
        ) : (
          <Button
            label={hasTranscript ? 'Call again' : 'Try again'}
            icon={Phone}
            variant="hero"
            onPress={onCallAgain}
          />
        )}
        <Button label="Go to messages" variant="heroSoft" onPress={onClose} />
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { overflow: 'hidden', paddingTop: SPACING.lg, paddingHorizontal: SPACING.xxl },
  inset: { marginHorizontal: SPACING.lg },
  panel: {
    marginHorizontal: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.heroOverlay,
  },
  panelContent: { alignItems: 'flex-start' },
  panelIcon: { paddingTop: SPACING.xxs },
}));
