import type { ReactNode } from 'react';

import AmountRow from './AmountRow';
import type { QuotationSummary } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { formatShortDate } from '../../utils/dates';
import { getQuotationBadge } from '../../utils/salesLabels';
import { joinDetails } from '../../utils/text';

interface QuotationRowProps {
  quotation: QuotationSummary;
  /** Leads with the customer instead of the number. */
  showsCustomer?: boolean;
}

export default function QuotationRow({ quotation, showsCustomer }: QuotationRowProps): ReactNode {
  const navigation = useAppNavigation();
  const formatAmount = useFormatMoney();
  const today = useWorkspaceToday();
  const { number, status } = quotation;
  const dateLabel =
    status === 'sent'
      ? `Valid until ${formatShortDate(quotation.validUntil)}`
      : formatShortDate(quotation.createdAt);
  return (
    <AmountRow
      title={showsCustomer ? quotation.customerName : number}
      subtitle={joinDetails(showsCustomer && number, dateLabel)}
      amount={formatAmount(quotation.total)}
      badge={getQuotationBadge(quotation, today)}
      onPress={() => navigation.navigate('QuotationDetail', { quotationId: quotation.id })}
    />
  );
}
