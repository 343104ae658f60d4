import { MAX_MESSAGE_LENGTH } from '@evenweek/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, SPACING, TextBox } from '@/design';

interface CallComposerProps {
  draft: string;
  onChangeDraft: (draft: string) => void;
  onSend: (text: string) => void;
  onClose: () => void;
}

export function CallComposer({
  draft,
  onChangeDraft,
  onSend,
  onClose,
}: CallComposerProps): ReactNode {
  const text = draft.trim();
  function sendDraft(): void {
    if (text) onSend(text);
  }
  return (
    <Row style={styles.composer}>
      <IconButton
        icon={ChevronDown}
        variant="heroSoft"
        accessibilityLabel="Close keyboard"
        onPress={onClose}
      />
      <Column isFlexible>
        <TextBox
          autoFocus
          accessibilityLabel="Your question"
          placeholder="Ask Nora"
          maxLength={MAX_MESSAGE_LENGTH}
          returnKeyType="send"
          value={draft}
          onChangeText={onChangeDraft}
          onSubmitEditing={sendDraft}
        />
      </Column>
      <IconButton
        icon={ArrowUp}
        variant={text ? 'hero' : 'heroSoft'}
        accessibilityLabel="Send"
        onPress={sendDraft}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ composer: { paddingHorizontal: SPACING.lg } });
