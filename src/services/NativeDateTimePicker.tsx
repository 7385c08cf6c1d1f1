import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { colors } from '../config/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** A dialog on Android, and an inline control on iOS. */
export default function NativeDateTimePicker({
  mode,
  value,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}
