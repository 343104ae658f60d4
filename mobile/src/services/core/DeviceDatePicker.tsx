import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from './types';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      accessibilityLabel={props.accessibilityLabel}
      display={IOS_DISPLAYS[props.mode]}
      themeVariant={props.scheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

/** Opens the dialog once. The library's component reopens it on a re-render, which resets the selection. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, value, minimumDate, maximumDate, onChange, onClose } = props;
  const confirmDate = useEffectEvent((date: Date) => {
    onClose();
    onChange(date);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss: onClose,
      onValueChange: (_event, date) => confirmDate(date),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const DeviceDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
