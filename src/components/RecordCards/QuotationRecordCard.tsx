import type { ReactNode } from 'react';

import CardFrame, { type RecordCardProps } from './CardFrame';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { useQuotation } from '../../hooks/Sales/useQuotations';
import { getQuotationBadge } from '../../utils/salesLabels';
import { joinDetails } from '../../utils/text';
import StatusBadge from '../Common/StatusBadge';

export default function QuotationRecordCard(props: RecordCardProps): ReactNode {
  const query = useQuotation(props.recordId);
  const formatMoney = useFormatMoney();
  const today = useWorkspaceToday();
  return (
    <CardFrame
      {...props}
      recordType="quotation"
      query={query}
      getContent={(quotation) => ({
        title: quotation.customerName,
        details: joinDetails(quotation.number, formatMoney(quotation.total)),
        status: <StatusBadge {...getQuotationBadge(quotation, today)} />,
      })}
    />
  );
}
