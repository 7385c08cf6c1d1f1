import type { ReactNode } from 'react';
import { View } from 'react-native';

import { salesStyles } from './styles/salesStyles';
import Banner from '../../components/Common/Banner';
import FormDateField from '../../components/Common/FormDateField';
import BillingEditor from '../../components/Sales/BillingEditor';
import CustomerField from '../../components/Sales/CustomerField';
import { layout } from '../../config/theme';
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
      <View style={layout.fieldRow}>
        <CustomerField style={salesStyles.wideField} />
        <FormDateField
          control={form.control}
          name="validUntil"
          label="Valid until"
          style={layout.fill}
        />
      </View>
    </BillingEditor>
  );
}
