import {
  capitalizeFirstLetter,
  formatRelativeDate,
  getLocalDate,
  type ChatMessage,
} from '@evenweek/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import {
  Button,
  Column,
  formatClockTime,
  Icon,
  Row,
  SPACING,
  Text,
  WaveMark,
  type IconComponent,
} from '@/design';
import { useTimeZone, useToday } from '@/services/clock';

import { MessageBubble, TypingIndicator } from './MessageBubble';

interface ThreadProps {
  messages: readonly ChatMessage[];
  isWaiting: boolean;
  /** Omitted when the whole thread is shown. */
  onShowEarlier?: () => void;
  /** Ends the thread, where it can scroll clear of the keyboard at any text size. */
  notice: ReactNode;
}

function Marker({ label, icon }: { label: string; icon?: IconComponent }): ReactNode {
  return (
    <Row gap="xs" style={styles.marker}>
      {icon && <Icon icon={icon} color="textMuted" size={13} />}
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

/** Marks a new day, and the start and end of a call. */
function Markers({
  message,
  previous,
}: {
  message: ChatMessage;
  previous: ChatMessage | undefined;
}): ReactNode {
  const timeZone = useTimeZone();
  const date = getLocalDate(message.createdAtMs, timeZone);
  const dayLabel = formatRelativeDate(date, useToday());
  const isNewDay = !previous || getLocalDate(previous.createdAtMs, timeZone) !== date;
  const isNewChannel = message.channel !== (isNewDay ? 'text' : previous.channel);
  const time = formatClockTime(message.createdAtMs);
  return (
    <>
      {isNewDay && <Marker label={capitalizeFirstLetter(dayLabel)} />}
      {isNewChannel && message.channel === 'voice' && (
        <Marker icon={Phone} label={`Call · ${time}`} />
      )}
      {isNewChannel && message.channel === 'text' && (
        <Marker icon={MessageCircle} label={`Chat · ${time}`} />
      )}
    </>
  );
}

function Introduction(): ReactNode {
  return (
    <Column gap="md" style={styles.introduction}>
      <WaveMark size={72} />
      <Text role="heading" variant="heading" isCentered>
        Hi, I’m Nora
      </Text>
      <Text color="textMuted" isCentered>
        Ask me what to eat, how to ease side effects, or what the trials found. I read your week
        before I answer.
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        I’m an AI, not a clinician. Questions about doses are for your prescriber.
      </Text>
    </Column>
  );
}

export function Thread({ messages, isWaiting, onShowEarlier, notice }: ThreadProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const lastTurnRef = useRef({ key: '', y: 0, height: 0 });
  const lastTurnIndex = Math.max(0, messages.length - (messages.at(-2)?.role === 'user' ? 2 : 1));
  const lastTurnKey = messages[lastTurnIndex]?.id ?? '';

  /** Scrolls to the start of the last turn rather than its end, so that a long reply is read from the top. */
  function scrollToLastTurn(isAnimated: boolean): void {
    const { y } = lastTurnRef.current;
    if (notice) scrollRef.current?.scrollToEnd({ animated: isAnimated });
    else if (messages.length > 0)
      scrollRef.current?.scrollTo({ y: y - SPACING.sm, animated: isAnimated });
  }

  function handleLastTurnLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { key, height } = lastTurnRef.current;
    lastTurnRef.current = { key: lastTurnKey, y: layout.y, height: layout.height };
    // Showing earlier messages moves the turn without changing it.
    if (key !== lastTurnKey || height !== layout.height) scrollToLastTurn(key !== '');
  }

  const rows = messages.map((message, index) => (
    <Fragment key={message.id}>
      <Markers message={message} previous={messages[index - 1]} />
      <MessageBubble message={message} />
    </Fragment>
  ));
  return (
    <ScrollView
      ref={scrollRef}
      role="log"
      aria-label="Conversation with Nora"
      tabIndex={0}
      onLayout={() => scrollToLastTurn(false)}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {messages.length === 0 && <Introduction />}
      {onShowEarlier && (
        <Button label="Show earlier messages" variant="plain" isCompact onPress={onShowEarlier} />
      )}
      {rows.slice(0, lastTurnIndex)}
      <Column key={lastTurnKey} gap="md" onLayout={handleLastTurnLayout}>
        {rows.slice(lastTurnIndex)}
        {isWaiting && <TypingIndicator />}
        {notice}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  marker: { justifyContent: 'center' },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
});
