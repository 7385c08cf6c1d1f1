import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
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
          <View style={styles.row}>
            <DateTimeField
              label={`${noun} date`}
              isLabelHidden
              mode="date"
              value={field.value}
              formatValue={formatWeekdayDate}
              onChange={(picked) => handleChange(name, 'date', picked)}
              style={styles.date}
            />
            <DateTimeField
              label={`${noun} time`}
              isLabelHidden
              mode="time"
              value={field.value}
              onChange={(picked) => handleChange(name, 'time', picked)}
              style={styles.time}
            />
          </View>
        </Field>
      )}
    />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 1 },
  time: { width: 124 },
});
