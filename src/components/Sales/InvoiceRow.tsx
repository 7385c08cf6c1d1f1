import type { ReactNode } from 'react';

import AmountRow from './AmountRow';
import type { InvoiceSummary } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { formatShortDate } from '../../utils/dates';
import { getInvoiceBadge, getInvoiceTitle, OPEN_INVOICE_STATUSES } from '../../utils/salesLabels';
import { joinDetails } from '../../utils/text';

interface InvoiceRowProps {
  invoice: InvoiceSummary;
  /** Leads with the customer instead of the number. */
  showsCustomer?: boolean;
}

/** An open invoice shows its balance, and any other its total. */
export default function InvoiceRow({ invoice, showsCustomer }: InvoiceRowProps): ReactNode {
  const navigation = useAppNavigation();
  const formatAmount = useFormatMoney();
  const isOpen = OPEN_INVOICE_STATUSES.includes(invoice.status);
  const dateLabel = isOpen
    ? `Due ${formatShortDate(invoice.dueDate)}`
    : formatShortDate(invoice.issueDate);
  return (
    <AmountRow
      title={showsCustomer ? invoice.customerName : (invoice.number ?? getInvoiceTitle(invoice))}
      subtitle={joinDetails(showsCustomer && invoice.number, dateLabel)}
      amount={formatAmount(isOpen ? invoice.balance : invoice.total)}
      badge={getInvoiceBadge(invoice)}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
