import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, SIZE, SPACING, Text, Touchable } from '@/design';

import type { CallSession } from './session/callSession';
import type { CallState } from './session/callState';

/** The row above the controls: how to interrupt while Nora speaks, and what to ask when she is quiet. */
export function CallPrompts({
  session,
  state,
}: {
  session: CallSession;
  state: CallState;
}): ReactNode {
  if (state.activeTurnId !== null) {
    const canSpeak = state.microphoneStatus === 'available' && !state.isMuted;
    const hint = canSpeak ? 'Just start talking, or tap to interrupt' : 'Tap to interrupt';
    return (
      <Touchable accessibilityLabel={hint} onPress={() => session.interrupt()} style={styles.hint}>
        <Text variant="caption" color="onHeroMuted" isCentered>
          {hint}
        </Text>
      </Touchable>
    );
  }
  const askedQuestions = new Set(state.exchanges.map((exchange) => exchange.questionText));
  const questions =
    state.phase === 'listening'
      ? state.suggestedQuestions.filter((question) => !askedQuestions.has(question))
      : [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.questions}
    >
      {questions.map((question) => (
        <Button
          key={question}
          label={question}
          variant="heroSoft"
          isCompact
          onPress={() => session.sendQuestion(question)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  row: { flexGrow: 0, minHeight: SIZE.touchTarget },
  questions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
