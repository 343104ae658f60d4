import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, useTheme } from '@/design';

import type { AppleButtonProps } from './types';

/** The system's button, which App Review expects. */
export function DeviceAppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        scheme === 'dark'
          ? AppleAuthenticationButtonStyle.WHITE
          : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={SIZE.button / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { height: SIZE.button } });
