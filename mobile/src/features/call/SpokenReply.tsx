import { countPlayedWords } from '@evenweek/domain';
import { useEffect, useEffectEvent, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Text } from '@/design';

import { CALL_COLORS } from './callColors';
import type { CallSession } from './session/callSession';
import type { Reply } from './session/callState';
import { useAnimationFrame } from './useAnimationFrame';

const WORD_PADDING = 5;

type WordStatus = 'played' | 'current' | 'upcoming';

/** Only colours depend on `status`, so the text never reflows. */
function Word({
  text,
  status,
  ref,
}: {
  text: string;
  status: WordStatus;
  ref?: Ref<View>;
}): ReactNode {
  const styles = useStyles();
  const isCurrent = status === 'current';
  return (
    <View
      ref={ref}
      collapsable={false}
      testID={isCurrent ? 'current-word' : undefined}
      style={[styles.word, isCurrent && styles.currentWord]}
    >
      <Text
        variant="transcript"
        color={isCurrent ? 'spokenWord' : 'onHero'}
        maxFontSizeMultiplier={1.5}
        style={status === 'upcoming' && styles.upcomingText}
      >
        {text}
      </Text>
    </View>
  );
}

function getWordStatus(index: number, currentIndex: number): WordStatus {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'played' : 'upcoming';
}

interface SpokenReplyProps {
  reply: Reply;
  session: CallSession;
  isActive: boolean;
  /** Set to the highlighted word. */
  currentWordRef: Ref<View>;
  onCurrentWordChange: () => void;
}

/** The latest reply. The highlight is read from the player's position on every frame. */
export function SpokenReply({
  reply,
  session,
  isActive,
  currentWordRef,
  onCurrentWordChange,
}: SpokenReplyProps): ReactNode {
  const styles = useStyles();

  const [playedWordCount, setPlayedWordCount] = useState(0);
  useAnimationFrame(isActive, () =>
    setPlayedWordCount(countPlayedWords(reply.words, session.getPlaybackPositionMs())),
  );
  const currentIndex = isActive ? playedWordCount - 1 : Infinity;
  const cutWordIndex = reply.isInterrupted ? reply.words.length - 1 : null;

  const reportCurrentWord = useEffectEvent(onCurrentWordChange);
  useEffect(() => {
    reportCurrentWord();
  }, [currentIndex]);

  return (
    <View
      accessible
      role="group"
      accessibilityLabel={`Nora: ${reply.words.map((word) => word.text).join(' ')}`}
      style={styles.reply}
    >
      {reply.words.map(({ text }, index) => (
        <Word
          key={index}
          text={index === cutWordIndex ? `${text}…` : text}
          status={getWordStatus(index, currentIndex)}
          ref={index === currentIndex ? currentWordRef : undefined}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reply: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -WORD_PADDING },
  // Neighbouring words share their padding, which leaves one space between them.
  word: {
    maxWidth: '100%',
    paddingHorizontal: WORD_PADDING,
    marginRight: 2 - WORD_PADDING,
    borderRadius: 10,
  },
  currentWord: { backgroundColor: colors.spokenWordTint },
  upcomingText: { color: CALL_COLORS.upcomingWord },
}));
