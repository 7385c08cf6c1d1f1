import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import ContactFields from '../../components/Sales/ContactFields';
import { getNextFieldProps } from '../../config/inputs';
import { useCustomerForm } from '../../hooks/Sales/useCustomers';
import type { ScreenProps } from '../../types/routes';

export default function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactNode {
  const customer = route.params?.customer;
  const form = useCustomerForm(customer);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={customer ? 'Edit customer' : 'New customer'}
        form={form}
        submitLabel="Save customer"
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Company or person"
          autoCapitalize="words"
          autoFocus={!customer}
          {...getNextFieldProps(() => form.setFocus('contactName'))}
        />
        <FormTextField
          control={form.control}
          name="contactName"
          label="Contact person"
          detail="Optional"
          autoCapitalize="words"
          {...getNextFieldProps(() => form.setFocus('email'))}
        />
        <ContactFields onSubmitPhone={() => form.setFocus('address')} />
        <FormTextField
          control={form.control}
          name="address"
          label="Billing address"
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
          returnKeyType="done"
        />
      </FormScreen>
    </FormProvider>
  );
}
