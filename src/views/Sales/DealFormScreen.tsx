import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import FormAmountField from '../../components/Common/FormAmountField';
import FormDateField from '../../components/Common/FormDateField';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import CustomerField from '../../components/Sales/CustomerField';
import DealChannelField from '../../components/Sales/DealChannelField';
import OwnerField from '../../components/Sales/OwnerField';
import { useDealForm } from '../../hooks/Sales/useDeals';
import type { ScreenProps } from '../../types/routes';

export default function DealFormScreen({ route }: ScreenProps<'DealForm'>): ReactNode {
  const isNew = !route.params?.deal;
  const form = useDealForm(route.params);
  return (
    <FormProvider {...form}>
      <FormScreen title={isNew ? 'New deal' : 'Edit deal'} form={form} submitLabel="Save deal">
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="What they want to buy"
          autoFocus={isNew}
          returnKeyType="done"
        />
        <CustomerField />
        <FormAmountField control={form.control} name="value" label="Value" />
        <OwnerField />
        <FormDateField
          control={form.control}
          name="expectedCloseDate"
          label="Expected close"
          detail="Optional"
          isOptional
        />
        <FormDateField
          control={form.control}
          name="followUpDate"
          label="Next follow-up"
          detail="Optional"
          isOptional
        />
        <DealChannelField />
      </FormScreen>
    </FormProvider>
  );
}
