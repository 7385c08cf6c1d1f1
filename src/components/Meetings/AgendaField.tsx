import type { ReactNode } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { createMeetingBodyAgendaMax } from '../../api/generated/requestSchemas';
import { getNextFieldProps } from '../../config/inputs';
import { colors, layout, MAX_FONT_SCALE, radius, sizes, spacing } from '../../config/theme';
import type { MeetingForm } from '../../hooks/Meetings/useMeetingForms';
import AppText from '../Common/AppText';
import Field from '../Common/Field';
import FieldError from '../Common/FieldError';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';
import { inputStyles } from '../Common/styles/inputStyles';

interface AgendaFieldProps {
  form: MeetingForm;
}

export default function AgendaField({ form: { control } }: AgendaFieldProps): ReactNode {
  const { fields, insert, remove } = useFieldArray({ control, name: 'agenda' });
  const canAdd = fields.length < createMeetingBodyAgendaMax;
  return (
    <Field label="Agenda">
      <View style={styles.box}>
        {fields.map(({ id }, index) => (
          <Controller
            key={id}
            control={control}
            name={`agenda.${index}.text`}
            render={({ field, fieldState }) => (
              <View style={styles.item}>
                <View style={layout.row}>
                  <AppText
                    variant="label"
                    weight="medium"
                    color="textMuted"
                    isTabular
                    style={styles.number}
                  >
                    {index + 1}
                  </AppText>
                  <TextInput
                    ref={field.ref}
                    aria-label={`Agenda item ${index + 1}`}
                    value={field.value}
                    keyboardAppearance="dark"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    selectionColor={colors.accent}
                    style={inputStyles.text}
                    onChangeText={field.onChange}
                    {...getNextFieldProps(() =>
                      canAdd && field.value.trim()
                        ? insert(index + 1, { text: '' })
                        : Keyboard.dismiss(),
                    )}
                  />
                  <IconButton
                    icon="close"
                    label={`Remove agenda item ${index + 1}`}
                    size={18}
                    onPress={() => remove(index)}
                  />
                </View>
                <FieldError message={fieldState.error?.message} />
              </View>
            )}
          />
        ))}
        {canAdd && (
          <ListRow
            title="Add agenda item"
            icon="plus"
            color="accentText"
            onPress={() => insert(fields.length, { text: '' })}
            style={styles.addRow}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  item: {
    paddingLeft: spacing.md,
    paddingVertical: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  number: { minWidth: 22, textAlign: 'center' },
  addRow: { gap: spacing.sm, minHeight: sizes.control, paddingHorizontal: spacing.md },
});
