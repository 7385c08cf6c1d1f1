import { type ReactNode, useState } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import ToggleRow from '../../components/Common/ToggleRow';
import PaymentFields from '../../components/Sales/PaymentFields';
import RelatedRecords from '../../components/Sales/RelatedRecords';
import TotalRow from '../../components/Sales/TotalRow';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useInvoices } from '../../hooks/Sales/useInvoices';
import { useCustomerPaymentForm } from '../../hooks/Sales/usePayments';
import type { ScreenProps } from '../../types/routes';
import { formatShortDate } from '../../utils/dates';
import { toggleItem } from '../../utils/lists';
import { sumAmounts } from '../../utils/money';
import { OPEN_INVOICE_STATUSES } from '../../utils/salesLabels';
import { formatCount, joinDetails } from '../../utils/text';

export default function CustomerPaymentFormScreen({
  route,
}: ScreenProps<'CustomerPaymentForm'>): ReactNode {
  const { customerId, customerName } = route.params;
  const formatAmount = useFormatMoney();
  const invoices = useInvoices({ customerId, status: OPEN_INVOICE_STATUSES, limit: MAX_PAGE_SIZE });
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const chosenInvoices = (invoices.data ?? []).filter(({ id }) => !excludedIds.includes(id));
  const form = useCustomerPaymentForm(
    customerId,
    chosenInvoices.map(({ id }) => id),
  );
  return (
    <FormScreen
      title="Record payment"
      subtitle={customerName}
      form={form}
      submitLabel="Record payment"
      isPadded={false}
      summary={
        invoices.data && (
          <TotalRow
            label={`Due on ${formatCount(chosenInvoices.length, 'invoice')}`}
            amount={sumAmounts(chosenInvoices.map(({ balance }) => balance))}
            emphasis="medium"
          />
        )
      }
      discardTitle="Discard this payment?"
      discardMessage="It hasn’t been recorded."
    >
      <PaymentFields
        form={form}
        amountHint="It settles the chosen invoices in order of due date."
      />
      <RelatedRecords
        title="Apply to"
        query={invoices}
        emptyLabel="No unpaid invoices."
        renderItem={(invoice) => (
          <ToggleRow
            control="checkbox"
            title={joinDetails(invoice.number, formatAmount(invoice.balance))}
            subtitle={`Due ${formatShortDate(invoice.dueDate)}`}
            isChecked={!excludedIds.includes(invoice.id)}
            onChange={() => setExcludedIds(toggleItem(excludedIds, invoice.id))}
          />
        )}
      />
    </FormScreen>
  );
}
