import type { ReactNode } from 'react';

import FormDateField from '../../components/Common/FormDateField';
import BillingEditor from '../../components/Sales/BillingEditor';
import CustomerField from '../../components/Sales/CustomerField';
import FieldRow from '../../components/Sales/FieldRow';
import { ISSUE_CONFIRMATION } from '../../components/Sales/SendPrompt';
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
      <FieldRow>
        <FormDateField control={form.control} name="issueDate" label="Issue date" />
        <FormDateField control={form.control} name="dueDate" label="Due date" />
      </FieldRow>
    </BillingEditor>
  );
}
