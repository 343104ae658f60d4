import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type FocusEvent, type TextInputProps } from 'react-native';

import { useTheme } from '../theme';
import { FONTS, MAX_FONT_SCALE, SPACING } from '../tokens';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  accessibilityLabel: string;
  /** A unit shown after the text. */
  suffix?: string;
  isInvalid?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** A text input with no visible label. */
export function TextBox({ suffix, isInvalid, onBlur, style, ...props }: TextBoxProps): ReactNode {
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const sheet = useBottomSheetInternal(true);

  function handleFocus({ nativeEvent: { target } }: FocusEvent): void {
    setIsFocused(true);
    // An enclosing sheet rises above the keyboard only when it is told which input has the focus.
    sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focusedBox,
        isInvalid && fieldStyles.invalidBox,
      ]}
    >
      <TextInput
        aria-invalid={isInvalid}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        {...props}
      />
      {suffix ? <Text color="textMuted">{suffix}</Text> : null}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'accessibilityLabel' | 'isInvalid'>;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox accessibilityLabel={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}

/** Keeps the typed text as it is; parse it with `parseNumber` when saving. */
export function NumberField({
  isInteger,
  ...props
}: TextFieldProps & { isInteger?: boolean }): ReactNode {
  return <TextField inputMode={isInteger ? 'numeric' : 'decimal'} maxLength={16} {...props} />;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.semibold,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
