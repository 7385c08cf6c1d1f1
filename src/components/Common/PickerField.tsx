import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import AppText from './AppText';
import Field, { type FieldProps } from './Field';
import Icon from './Icon';
import { inputStyles } from './styles/inputStyles';
import { layout } from '../../config/theme';
import type { IconName } from '../../types/icons';

export interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  onPress: () => void;
  placeholder?: string;
  /** Stands before the value, and replaces the chevron. */
  icon?: IconName;
  leading?: ReactNode;
  isDisabled?: boolean;
}

/** Looks like an input, and opens a picker. */
export default function PickerField({
  valueLabel,
  onPress,
  placeholder = 'Select',
  icon,
  leading,
  isDisabled,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={fieldProps.label}
        aria-valuetext={valueLabel ?? placeholder}
        disabled={isDisabled}
        onPress={onPress}
        style={({ pressed }) => [
          inputStyles.box,
          Boolean(fieldProps.error) && [inputStyles.emphasized, inputStyles.invalid],
          pressed && layout.pressed,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        {leading}
        <AppText
          color={valueLabel && !isDisabled ? 'textPrimary' : 'textMuted'}
          numberOfLines={1}
          style={layout.fill}
        >
          {valueLabel ?? placeholder}
        </AppText>
        {!icon && (
          <Icon name={isDisabled ? 'lock-outline' : 'chevron-down'} size={20} color="textMuted" />
        )}
      </Pressable>
    </Field>
  );
}
