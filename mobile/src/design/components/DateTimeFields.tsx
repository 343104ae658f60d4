import { formatLocalDate, type LocalDate, type LocalTime } from '@evenweek/domain';
import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { DatePickerProps } from '@/services/core/types';
import { useServices } from '@/services/services';

import { formatLocalTime } from '../formatTime';
import { useTheme } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerFieldProps = FieldProps &
  Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'> & {
    displayText: string;
  };

function PickerField({
  label,
  hint,
  error,
  displayText,
  ...pickerProps
}: PickerFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        accessibilityLabel={`${label}, ${displayText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        pressedScale={0.99}
        style={[styles.box, isOpen && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <Column isFlexible>
          <Text variant="bodyStrong">{displayText}</Text>
        </Column>
        <Icon icon={pickerProps.mode === 'date' ? Calendar : Clock} color="primary" />
      </Touchable>
      {isOpen && (
        <DatePicker
          {...pickerProps}
          accessibilityLabel={label}
          scheme={scheme}
          accentColor={colors.primary}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

interface DateFieldProps extends FieldProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      displayText={formatLocalDate(value, 'EEE d MMM yyyy')}
      value={new Date(`${value}T12:00`)}
      minimumDate={minimumDate ? new Date(`${minimumDate}T00:00`) : undefined}
      maximumDate={maximumDate ? new Date(`${maximumDate}T23:59`) : undefined}
      onChange={(date) => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: FieldProps & { value: LocalTime; onChange: (time: LocalTime) => void }): ReactNode {
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      displayText={formatLocalTime(value)}
      value={new Date(`2000-01-01T${value}`)}
      onChange={(date) => onChange(format(date, 'HH:mm'))}
    />
  );
}
