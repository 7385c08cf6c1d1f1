import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import type { MeetingForm } from '../../hooks/Meetings/useMeetingForms';
import { formatWeekdayDate } from '../../utils/dates';
import { calculateMovedEnd, replaceDatePart } from '../../utils/meetings';
import DateTimeField from '../Common/DateTimeField';
import Field from '../Common/Field';

const FIELDS = [
  { name: 'startsAt', label: 'Starts', noun: 'Start' },
  { name: 'endsAt', label: 'Ends', noun: 'End' },
] as const;

interface MeetingTimeFieldsProps {
  form: MeetingForm;
}

export default function MeetingTimeFields({ form }: MeetingTimeFieldsProps): ReactNode {
  const isLargeText = useIsLargeText();

  function handleChange(name: 'startsAt' | 'endsAt', part: 'date' | 'time', picked: Date): void {
    const times = form.getValues();
    const instant = replaceDatePart(times[name], part, picked);
    const endsAt = name === 'endsAt' ? instant : calculateMovedEnd(times, instant);
    form.setValue(name, instant, { shouldDirty: true });
    form.setValue('endsAt', endsAt, { shouldDirty: true, shouldValidate: true });
  }

  return FIELDS.map(({ name, label, noun }) => (
    <Controller
      key={name}
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={label} error={fieldState.error?.message}>
          <View style={isLargeText ? layout.stack : layout.fieldRow}>
            <DateTimeField
              label={`${noun} date`}
              isLabelHidden
              mode="date"
              value={field.value}
              formatValue={formatWeekdayDate}
              onChange={(picked) => handleChange(name, 'date', picked)}
              style={!isLargeText && layout.fill}
            />
            <DateTimeField
              label={`${noun} time`}
              isLabelHidden
              mode="time"
              value={field.value}
              onChange={(picked) => handleChange(name, 'time', picked)}
              style={!isLargeText && styles.time}
            />
          </View>
        </Field>
      )}
    />
  ));
}

const styles = StyleSheet.create({
  time: { width: 124 },
});
