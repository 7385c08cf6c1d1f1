import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { signUpBodyPasswordMin } from '../../api/generated/requestSchemas';
import { inputPresets } from '../../config/inputs';
import FormTextField, { type FormTextFieldProps } from '../Common/FormTextField';

export default function NewPasswordField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactNode {
  return (
    <FormTextField
      hint={`At least ${signUpBodyPasswordMin} characters.`}
      returnKeyType="go"
      {...inputPresets.newPassword}
      {...props}
    />
  );
}
