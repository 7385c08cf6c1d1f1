import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import FieldRow from './FieldRow';
import { layout } from '../../config/theme';
import type { PaymentForm } from '../../hooks/Sales/usePayments';
import { listLabelOptions, PAYMENT_METHODS } from '../../utils/salesLabels';
import FormAmountField from '../Common/FormAmountField';
import FormDateField from '../Common/FormDateField';
import FormTextField from '../Common/FormTextField';
import SelectField from '../Common/SelectField';

interface PaymentFieldsProps {
  form: PaymentForm;
  amountHint?: string;
}

export default function PaymentFields({ form, amountHint }: PaymentFieldsProps): ReactNode {
  return (
    <View style={layout.screenContent}>
      <FormAmountField control={form.control} name="amount" label="Amount" hint={amountHint} />
      <FieldRow>
        <FormDateField control={form.control} name="paidAt" label="Date" />
        <Controller
          control={form.control}
          name="method"
          render={({ field, fieldState }) => (
            <SelectField
              label="Method"
              options={listLabelOptions(PAYMENT_METHODS)}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </FieldRow>
      <FormTextField
        control={form.control}
        name="externalRef"
        label="Reference"
        detail="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </View>
  );
}
