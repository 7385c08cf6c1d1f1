import type { ReactNode } from 'react';

import AppText from '../../components/Common/AppText';
import FormAmountField from '../../components/Common/FormAmountField';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { getNextFieldProps } from '../../config/inputs';
import { useLeadConversionForm } from '../../hooks/Sales/useLeads';
import type { ScreenProps } from '../../types/routes';

export default function LeadConversionScreen({ route }: ScreenProps<'LeadConversion'>): ReactNode {
  const { lead } = route.params;
  const form = useLeadConversionForm(lead.id);
  return (
    <FormScreen title="Convert to deal" subtitle={lead.name} form={form} submitLabel="Create deal">
      <AppText color="textSecondary">
        {lead.company || lead.name} becomes a customer, with a new deal in Prospect.
      </AppText>
      <FormTextField
        control={form.control}
        name="title"
        label="Deal title"
        placeholder="What they want to buy"
        autoFocus
        {...getNextFieldProps(() => form.setFocus('value'))}
      />
      <FormAmountField
        control={form.control}
        name="value"
        label="Value"
        hint="An estimate is enough."
      />
    </FormScreen>
  );
}
