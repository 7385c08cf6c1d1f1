import type { ReactNode } from 'react';

import DateTimeSheet from './DateTimeSheet';
import PickerField, { type PickerFieldProps } from './PickerField';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { type DateValue, formatDate, formatTime, parseDate } from '../../utils/dates';

interface DateTimeFieldProps extends Omit<PickerFieldProps, 'valueLabel' | 'onPress'> {
  mode: 'date' | 'time';
  value: DateValue | null;
  /** Pass the result through `formatIsoDate` for a date-only value. */
  onChange: (value: Date) => void;
  formatValue?: (value: DateValue) => string;
}

export default function DateTimeField({
  mode,
  value,
  onChange,
  formatValue = mode === 'date' ? formatDate : formatTime,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        valueLabel={value ? formatValue(value) : undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <DateTimeSheet
          title={fieldProps.label}
          mode={mode}
          initialValue={value ? parseDate(value) : new Date()}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
