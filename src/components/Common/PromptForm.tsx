import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import Button from './Button';
import ButtonGroup from './ButtonGroup';
import FormTextField from './FormTextField';
import type { TextFieldProps } from './TextField';
import { layout } from '../../config/theme';
import { type PromptSubmission, usePromptForm } from '../../hooks/Common/usePromptForm';

export interface PromptFormProps extends Pick<TextFieldProps, 'label' | 'hint' | 'placeholder'> {
  submission: PromptSubmission;
  initialText?: string;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
}

export default function PromptForm({
  submission,
  initialText = '',
  submitLabel,
  isDestructive,
  onClose,
  ...fieldProps
}: PromptFormProps): ReactNode {
  const form = usePromptForm(submission, initialText, onClose);
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.screenContent}
    >
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="text"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <ButtonGroup>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonGroup>
    </ScrollView>
  );
}
