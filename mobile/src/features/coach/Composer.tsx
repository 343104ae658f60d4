import { formatNumber, MAX_MESSAGE_LENGTH } from '@evenweek/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import {
  Column,
  createThemedStyles,
  FONTS,
  IconButton,
  MAX_FONT_SCALE,
  Row,
  SIZE,
  SPACING,
  Text,
  useTheme,
} from '@/design';

interface ComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function Composer({ text, onChangeText, onSend }: ComposerProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const characterCount = text.trim().length;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  return (
    <Column gap="xs">
      <Row style={[styles.box, isTooLong && styles.invalidBox]}>
        <TextInput
          accessibilityLabel="Message to Nora"
          aria-invalid={isTooLong}
          placeholder="Ask Nora anything"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Send"
          variant={characterCount > 0 ? 'primary' : 'soft'}
          isDisabled={isTooLong}
          onPress={onSend}
        />
      </Row>
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger" isCentered>
          Messages can have up to {formatNumber(MAX_MESSAGE_LENGTH)} characters. This has{' '}
          {formatNumber(characterCount)}.
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: 'flex-end',
    padding: 6,
    paddingLeft: 18,
    borderRadius: 29,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    maxHeight: 132,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md - 1,
    fontFamily: FONTS.medium,
    fontSize: 16,
    lineHeight: 22,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
