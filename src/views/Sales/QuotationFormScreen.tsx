import type { ReactNode } from 'react';

import Banner from '../../components/Common/Banner';
import FormDateField from '../../components/Common/FormDateField';
import BillingEditor from '../../components/Sales/BillingEditor';
import CustomerField from '../../components/Sales/CustomerField';
import FieldRow from '../../components/Sales/FieldRow';
import { useQuotationForm } from '../../hooks/Sales/useQuotations';
import type { ScreenProps } from '../../types/routes';
import { QUOTATION_STATUS_BADGES } from '../../utils/salesLabels';

export default function QuotationFormScreen({ route }: ScreenProps<'QuotationForm'>): ReactNode {
  const { quotationId, source } = route.params;
  const form = useQuotationForm(route.params);
  return (
    <BillingEditor
      title={quotationId ? `Quotation ${source.number}` : 'New quotation'}
      subtitle={source.dealTitle}
      badge={quotationId && source.status ? QUOTATION_STATUS_BADGES[source.status] : undefined}
      form={form}
      submitLabel="Send for signature"
    >
      {quotationId && source.signingUrl && (
        <Banner
          tone="warning"
          icon="link-variant-off"
          title="This quotation was sent"
          message="Saving a change stops the link you shared."
          isInset
        />
      )}
      <FieldRow weights={[1.5, 1]}>
        <CustomerField />
        <FormDateField control={form.control} name="validUntil" label="Valid until" />
      </FieldRow>
    </BillingEditor>
  );
}
