import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import AppText from './AppText';
import Field, { type FieldProps } from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import { inputStyles } from './styles/inputStyles';
import { colors, MAX_FONT_SCALE } from '../../config/theme';
import type { IconName } from '../../types/icons';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Fixed text before the value, such as a currency sign. */
  prefix?: string;
  trailingButton?: ReactNode;
  /** Marks the box without a message, for a row of narrow fields that share one `FieldError`. */
  isInvalid?: boolean;
}

export default function TextField({
  label,
  isLabelHidden,
  detail,
  hint,
  error,
  style,
  icon,
  prefix,
  trailingButton,
  isInvalid = Boolean(error),
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const button = secureTextEntry ? (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide password' : 'Show password'}
      size={20}
      color="textMuted"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    trailingButton
  );
  return (
    <Field {...{ label, isLabelHidden, detail, hint, error, style }}>
      <View
        style={[
          inputStyles.box,
          (isFocused || isInvalid) && inputStyles.emphasized,
          isFocused && inputStyles.focused,
          isInvalid && inputStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        {prefix && <AppText color="textMuted">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[inputStyles.text, inputProps.multiline && inputStyles.multilineText]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {button && <View style={inputStyles.trailingButton}>{button}</View>}
      </View>
    </Field>
  );
}
