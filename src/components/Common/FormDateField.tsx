import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import DateTimeField from './DateTimeField';
import type { FieldProps } from './Field';
import IconButton from './IconButton';
import { layout, spacing } from '../../config/theme';
import { formatIsoDate, formatShortDate } from '../../utils/dates';

interface FormDateFieldProps<Input extends FieldValues, Output> extends FieldProps {
  control: Control<Input, unknown, Output>;
  /** A field that holds `YYYY-MM-DD`. */
  name: FieldPath<Input>;
  /** Lets the user set the field to null. */
  isOptional?: boolean;
}

export default function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  isOptional,
  style,
  ...fieldProps
}: FormDateFieldProps<Input, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <View style={[styles.row, style]}>
      <DateTimeField
        {...fieldProps}
        mode="date"
        value={value}
        placeholder="No date"
        error={fieldState.error?.message}
        formatValue={formatShortDate}
        style={layout.fill}
        onChange={(date) => onChange(formatIsoDate(date))}
      />
      {isOptional && value !== null && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            size={20}
            label={`Clear ${fieldProps.label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  clearButton: { alignSelf: 'flex-end', marginBottom: spacing.xxs },
});
