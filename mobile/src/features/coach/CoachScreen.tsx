import {
  findPreviousTurn,
  FREE_COACH_MESSAGES_PER_DAY,
  getLocalTime,
  listQuickPrompts,
  triageMessage,
  type ChatMessage,
  type MemberSnapshot,
} from '@evenweek/domain';
import { router, useFocusEffect } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Phone from 'lucide-react-native/icons/phone';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import {
  Button,
  Chip,
  Column,
  IconButton,
  Row,
  Screen,
  showUnexpectedError,
  Skeleton,
  SPACING,
  Text,
  WaveMark,
} from '@/design';
import { getCurrentMoment, useNowMs, useTimeZone } from '@/services/clock';
import { useServices } from '@/services/services';

import { Composer } from './Composer';
import { addProteinNudge } from './localReplies';
import { useMemberSnapshot, useMessages } from './queries';
import { SendFailureNotice } from './SendFailureNotice';
import { Thread } from './Thread';
import { COACH_DRAFT, useConversation, type Draft } from './useConversation';
import { useRemainingMessageCount } from './useQuota';

const PAGE_MESSAGE_COUNT = 30;
/** Below this width, measured in unscaled text, the Memory button shows only its icon. */
const FULL_HEADER_WIDTH = 380;
/** Below this width, measured the same way, the full subtitle would wrap. */
const FULL_SUBTITLE_WIDTH = 280;

function Header(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const openMemory = (): void => router.push('/memory');
  return (
    <Row isFlexible>
      <WaveMark size={44} />
      <Column isFlexible>
        <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.3}>
          Nora
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {width / fontScale >= FULL_SUBTITLE_WIDTH ? 'AI nutrition coach' : 'AI coach'}
        </Text>
      </Column>
      {width / fontScale >= FULL_HEADER_WIDTH ? (
        <>
          <Button label="Memory" variant="outline" isCompact onPress={openMemory} />
          <Button label="Call" icon={Phone} isCompact onPress={() => router.push('/call')} />
        </>
      ) : (
        <>
          <IconButton
            accessibilityLabel="Memory"
            icon={Bookmark}
            variant="outline"
            onPress={openMemory}
          />
          <IconButton
            accessibilityLabel="Call"
            icon={Phone}
            variant="primary"
            onPress={() => router.push('/call')}
          />
        </>
      )}
    </Row>
  );
}

/** The last reply's own follow-ups, then questions that suit the day. There are none under an urgent reply. */
function Suggestions({
  messages,
  snapshot,
  onAsk,
}: {
  messages: readonly ChatMessage[];
  snapshot: MemberSnapshot;
  onAsk: (question: string) => void;
}): ReactNode {
  const nowMs = useNowMs();
  const localTime = getLocalTime(nowMs, useTimeZone());
  const previousTurn = findPreviousTurn(messages, nowMs);
  const freshReply = previousTurn ? messages.at(-1) : undefined;
  if (freshReply?.replyType === 'urgent') return null;
  const followUps =
    freshReply?.actions?.flatMap((action) => (action.type === 'ask' ? action.question : [])) ?? [];
  const prompts = listQuickPrompts(snapshot, localTime).filter(
    (prompt) => prompt !== previousTurn?.text,
  );
  return (
    <ScrollView
      key={freshReply?.id}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.suggestions}
    >
      {[...new Set([...followUps, ...prompts])].map((question) => (
        <Chip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
    </ScrollView>
  );
}

interface ConversationViewProps {
  storedMessages: readonly ChatMessage[];
  snapshot: MemberSnapshot;
  initialDraft: Draft;
  onShowEarlier?: () => void;
}

function ConversationView({
  storedMessages,
  snapshot,
  initialDraft,
  onShowEarlier,
}: ConversationViewProps): ReactNode {
  const { messages, draftText, setDraftText, isWaiting, failure, sendMessage, retry } =
    useConversation(storedMessages, snapshot, initialDraft);
  const remainingCount = useRemainingMessageCount();
  return (
    <>
      <Thread
        messages={messages}
        isWaiting={isWaiting}
        onShowEarlier={onShowEarlier}
        notice={failure && <SendFailureNotice failure={failure} onRetry={retry} />}
      />
      <Column gap="sm" style={styles.footer}>
        {!failure && <Suggestions messages={messages} snapshot={snapshot} onAsk={sendMessage} />}
        <Column gap="sm" style={styles.inset}>
          {remainingCount !== undefined && !failure && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} isCentered>
              {remainingCount} of {FREE_COACH_MESSAGES_PER_DAY} free messages left today
            </Text>
          )}
          <Composer
            text={draftText}
            onChangeText={setDraftText}
            onSend={() => sendMessage(draftText)}
          />
        </Column>
      </Column>
    </>
  );
}

export function CoachScreen(): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const [messageCount, setMessageCount] = useState(PAGE_MESSAGE_COUNT);
  const messages = useMessages(messageCount);
  const snapshot = useMemberSnapshot();
  const draft = useLocalValue(COACH_DRAFT);

  useFocusEffect(
    useCallback(() => {
      addProteinNudge(store, getCurrentMoment(locale)).catch(showUnexpectedError);
    }, [store, locale]),
  );
  useEffect(() => {
    // The first call compiles the triage rules. Made after the first frame, it spares the first question that wait.
    const timer = setTimeout(() => triageMessage('when is my next shot?'));
    return () => clearTimeout(timer);
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen isTab isScrollable={false} header={<Header />}>
        {messages && snapshot && draft ? (
          <ConversationView
            storedMessages={messages}
            snapshot={snapshot}
            initialDraft={draft}
            onShowEarlier={
              messages.length >= messageCount
                ? () => setMessageCount(messageCount + PAGE_MESSAGE_COUNT)
                : undefined
            }
          />
        ) : (
          <Column style={styles.inset}>
            <Skeleton height={120} />
          </Column>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  inset: { paddingHorizontal: SPACING.lg },
  suggestions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
