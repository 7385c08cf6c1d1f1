import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import LogoField from './LogoField';
import type { BillingProfileResponse } from '../../api/generated';
import { getNextFieldProps } from '../../config/inputs';
import { useBillingProfileForm } from '../../hooks/Sales/useBillingProfile';
import FormScreen from '../Common/FormScreen';
import FormTextField from '../Common/FormTextField';

interface BillingProfileFormProps {
  profile: BillingProfileResponse;
}

export default function BillingProfileForm({ profile }: BillingProfileFormProps): ReactNode {
  const form = useBillingProfileForm(profile);
  return (
    <FormScreen
      title="Billing profile"
      subtitle="Printed on new quotations and invoices"
      form={form}
      submitLabel="Save billing profile"
    >
      <Controller
        control={form.control}
        name="logoFileId"
        render={({ field, fieldState }) => (
          <LogoField
            savedLogo={profile.logo}
            fileId={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="legalName"
        label="Legal name"
        autoCapitalize="words"
        {...getNextFieldProps(() => form.setFocus('address'))}
      />
      <FormTextField
        control={form.control}
        name="address"
        label="Address"
        detail="Optional"
        autoCapitalize="words"
        multiline
      />
      <FormTextField
        control={form.control}
        name="taxNumber"
        label="Tax number"
        detail="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps(() => form.setFocus('paymentInstructions'))}
      />
      <FormTextField
        control={form.control}
        name="paymentInstructions"
        label="Payment instructions"
        detail="Optional"
        placeholder="Bank name and account number"
        multiline
      />
      <FormTextField
        control={form.control}
        name="checkoutUrl"
        label="Online checkout address"
        detail="Optional"
        hint="Payment links show a “Pay online” button that opens it."
        placeholder="https://"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
