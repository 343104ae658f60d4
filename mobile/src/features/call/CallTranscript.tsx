import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Column, SPACING, Text } from '@/design';

import type { CallSession } from './session/callSession';
import type { CallState } from './session/callState';
import { SpokenReply } from './SpokenReply';

/** After the member scrolls, the transcript stays where they put it for this long. */
const AUTO_SCROLL_PAUSE_MS = 4000;
/** The current word is kept above this fraction of the visible height. */
const CURRENT_WORD_POSITION = 0.7;

function TranscriptLine({ speaker, text }: { speaker: string; text: string }): ReactNode {
  return (
    <Text color="onHeroMuted">
      <Text variant="bodyStrong" color="onHeroMuted">{`${speaker}  `}</Text>
      {text}
    </Text>
  );
}

export function CallTranscript({
  session,
  state,
}: {
  session: CallSession;
  state: CallState;
}): ReactNode {
  const { exchanges, activeTurnId, ending } = state;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const currentWordRef = useRef<View>(null);
  const visibleHeightRef = useRef(0);
  const draggedAtMsRef = useRef(0);
  const isAnimated = !useReducedMotion();

  /** Follows the highlighted word while Nora speaks, and the newest caption otherwise. */
  function scrollToLatest(): void {
    if (!contentRef.current || Date.now() - draggedAtMsRef.current < AUTO_SCROLL_PAUSE_MS) return;
    if (activeTurnId === null) return scrollRef.current?.scrollToEnd({ animated: isAnimated });
    currentWordRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height - visibleHeightRef.current * CURRENT_WORD_POSITION);
      scrollRef.current?.scrollTo({ y, animated: isAnimated });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="log"
      aria-live="off"
      accessibilityLabel="Call transcript"
      tabIndex={0}
      indicatorStyle="white"
      fadingEdgeLength={SPACING.xl}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        visibleHeightRef.current = event.nativeEvent.layout.height;
        scrollToLatest();
      }}
      onContentSizeChange={scrollToLatest}
      onScrollBeginDrag={() => {
        draggedAtMsRef.current = Date.now();
      }}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {exchanges.map(({ id, questionText, reply }, index) => {
          const isLatest = index === exchanges.length - 1 && !ending;
          const replyText = reply?.words.map((word) => word.text).join(' ');
          return (
            <Column key={id} gap="sm">
              {questionText ? <TranscriptLine speaker="You" text={questionText} /> : null}
              {reply && isLatest ? (
                <SpokenReply
                  key={reply.turnId}
                  reply={reply}
                  session={session}
                  isActive={reply.turnId === activeTurnId}
                  currentWordRef={currentWordRef}
                  onCurrentWordChange={scrollToLatest}
                />
              ) : null}
              {replyText && !isLatest ? (
                <TranscriptLine
                  speaker="Nora"
                  text={reply?.isInterrupted ? `${replyText}…` : replyText}
                />
              ) : null}
            </Column>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, minHeight: 120 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});
