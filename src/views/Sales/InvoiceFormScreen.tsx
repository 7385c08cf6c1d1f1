import type { ReactNode } from 'react';
import { View } from 'react-native';

import FormDateField from '../../components/Common/FormDateField';
import BillingEditor from '../../components/Sales/BillingEditor';
import CustomerField from '../../components/Sales/CustomerField';
import { ISSUE_CONFIRMATION } from '../../components/Sales/SendPrompt';
import { layout } from '../../config/theme';
import { useInvoiceForm } from '../../hooks/Sales/useInvoices';
import type { ScreenProps } from '../../types/routes';

export default function InvoiceFormScreen({ route }: ScreenProps<'InvoiceForm'>): ReactNode {
  const form = useInvoiceForm(route.params);
  return (
    <BillingEditor
      title={route.params?.invoiceId ? 'Draft invoice' : 'New invoice'}
      form={form}
      submitLabel="Issue invoice"
      confirmation={ISSUE_CONFIRMATION}
    >
      <CustomerField />
      <View style={layout.fieldRow}>
        <FormDateField
          control={form.control}
          name="issueDate"
          label="Issue date"
          style={layout.fill}
        />
        <FormDateField control={form.control} name="dueDate" label="Due date" style={layout.fill} />
      </View>
    </BillingEditor>
  );
}
