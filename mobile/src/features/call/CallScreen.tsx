import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, LightStatusBar, playHaptic, SPACING } from '@/design';
import { PremiumGate } from '@/features/premium/PremiumOffer';

import { CALL_COLORS } from './callColors';
import { CallComposer } from './CallComposer';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import {
  CallIntroduction,
  EndingNotice,
  getInputProblem,
  HelpLines,
  InputNotice,
} from './CallNotices';
import { CallPrompts } from './CallPrompts';
import { CallTranscript } from './CallTranscript';
import { useCallSession } from './useCallSession';

const AVATAR_SIZE = { large: 190, small: 104 };
/** The window heights, divided by the font scale, below which the avatar shrinks and disappears. */
const MIN_HEIGHT = { largeAvatar: 740, smallAvatar: 520 };

function getAvatarSize(scaledHeight: number, hasNotice: boolean): number | null {
  if (scaledHeight >= MIN_HEIGHT.largeAvatar)
    return hasNotice ? AVATAR_SIZE.small : AVATAR_SIZE.large;
  return scaledHeight >= MIN_HEIGHT.smallAvatar && !hasNotice ? AVATAR_SIZE.small : null;
}

function openThread(): void {
  router.dismissTo('/coach');
}

interface CallProps {
  draft: string;
  onChangeDraft: (draft: string) => void;
  onCallAgain: () => void;
}

function Call({ draft, onChangeDraft, onCallAgain }: CallProps): ReactNode {
  const { session, state } = useCallSession();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const [isComposerOpen, setIsComposerOpen] = useState(false);
  const { ending, helpLines, exchanges } = state;
  const isTyping = isComposerOpen && !ending;
  const inputProblem = ending || isTyping ? null : getInputProblem(state);
  const hasTranscript = exchanges.length > 0;
  const hasNotice =
    inputProblem !== null || helpLines.length > 0 || (ending !== null && hasTranscript);

  function hangUp(): void {
    playHaptic('tick');
    session.end('hung_up');
    openThread();
  }

  function toggleMute(): void {
    playHaptic('selected');
    session.setMuted(!state.isMuted);
  }

  function changeDraft(text: string): void {
    onChangeDraft(text);
    session.reportTyping();
  }

  function sendDraft(text: string): void {
    session.sendQuestion(text);
    onChangeDraft('');
    setIsComposerOpen(false);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Column
        gap="md"
        isFlexible
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.lg }}
      >
        <CallHeader
          session={session}
          state={state}
          avatarSize={isTyping ? null : getAvatarSize(height / fontScale, hasNotice)}
        />
        {hasTranscript ? <CallTranscript session={session} state={state} /> : <CallIntroduction />}
        {(hasNotice || ending) && (
          <ScrollView style={styles.notices} contentContainerStyle={styles.noticeContent}>
            <HelpLines helpLines={helpLines} />
            {inputProblem && helpLines.length === 0 && <InputNotice problem={inputProblem} />}
            {ending && (
              <EndingNotice
                ending={ending}
                hasTranscript={hasTranscript}
                onCallAgain={onCallAgain}
                onClose={openThread}
              />
            )}
          </ScrollView>
        )}
        {!ending && <CallPrompts session={session} state={state} />}
        {isTyping && (
          <CallComposer
            draft={draft}
            onChangeDraft={changeDraft}
            onSend={sendDraft}
            onClose={() => setIsComposerOpen(false)}
          />
        )}
        {!ending && !isTyping && (
          <CallControls
            state={state}
            onToggleMute={toggleMute}
            onHangUp={hangUp}
            onType={() => setIsComposerOpen(true)}
          />
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}

export function CallScreen(): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  // Held here so that a half-typed question survives a dropped call.
  const [draft, setDraft] = useState('');
  return (
    <PremiumGate feature="call" title="Call Nora">
      <LinearGradient colors={CALL_COLORS.gradient} style={styles.fill}>
        <LightStatusBar />
        <Call
          key={attemptCount}
          draft={draft}
          onChangeDraft={setDraft}
          onCallAgain={() => setAttemptCount(attemptCount + 1)}
        />
      </LinearGradient>
    </PremiumGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notices: { flexGrow: 0, flexShrink: 1 },
  noticeContent: { gap: SPACING.md },
});
