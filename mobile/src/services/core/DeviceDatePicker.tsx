import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from './types';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Android shows a dialog, which closes on a choice. iOS shows the picker in place. */
export function DeviceDatePicker({
  scheme,
  accentColor,
  onChange,
  onClose,
  ...props
}: DatePickerProps): ReactNode {
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...props}
        display={IOS_DISPLAYS[props.mode]}
        themeVariant={scheme}
        accentColor={accentColor}
        onValueChange={(_event, date) => onChange(date)}
      />
    );
  }
  return (
    <DateTimePicker
      {...props}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onClose();
        onChange(date);
      }}
    />
  );
}
