import type { ReactNode } from 'react';

import CardFrame, { type RecordCardProps } from './CardFrame';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useInvoice } from '../../hooks/Sales/useInvoices';
import { getInvoiceBadge } from '../../utils/salesLabels';
import { joinDetails } from '../../utils/text';
import StatusBadge from '../Common/StatusBadge';

export default function InvoiceRecordCard(props: RecordCardProps): ReactNode {
  const query = useInvoice(props.recordId);
  const formatMoney = useFormatMoney();
  return (
    <CardFrame
      {...props}
      recordType="invoice"
      query={query}
      getContent={(invoice) => ({
        title: invoice.customerName,
        details: joinDetails(invoice.number ?? 'Invoice', formatMoney(invoice.total)),
        status: <StatusBadge {...getInvoiceBadge(invoice)} />,
      })}
    />
  );
}
