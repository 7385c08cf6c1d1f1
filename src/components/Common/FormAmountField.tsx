import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import FormTextField from './FormTextField';
import type { TextFieldProps } from './TextField';
import { useWorkspace } from '../../hooks/Common/useSession';
import { formatDecimalInput } from '../../utils/decimalInput';
import { getCurrencySymbol } from '../../utils/money';

interface FormAmountFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  /** A field that `amountSchema` or `positiveAmountSchema` reads. */
  name: FieldPath<Input>;
}

export default function FormAmountField<Input extends FieldValues, Output>(
  props: FormAmountFieldProps<Input, Output>,
): ReactNode {
  const { currency } = useWorkspace();
  return (
    <FormTextField
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
      prefix={getCurrencySymbol(currency)}
      placeholder={formatDecimalInput('0', 2)}
      {...props}
    />
  );
}
