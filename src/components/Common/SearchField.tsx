import type { ReactNode } from 'react';

import IconButton from './IconButton';
import TextField, { type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={props.placeholder}
      isLabelHidden
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      trailingButton={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color="textMuted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
