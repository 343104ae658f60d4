import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE } from '@/design';

import type { AppleButtonProps } from './types';

/** The system's button, which App Review expects. Welcome is dark in both themes. */
export function DeviceAppleButton({ onPress }: AppleButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={SIZE.button / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { height: SIZE.button } });
