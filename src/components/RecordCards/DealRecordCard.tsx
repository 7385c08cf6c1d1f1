import type { ReactNode } from 'react';

import CardFrame, { type RecordCardProps } from './CardFrame';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useDeal } from '../../hooks/Sales/useDeals';
import { DEAL_STAGE_BADGES } from '../../utils/salesLabels';
import { joinDetails } from '../../utils/text';
import StatusBadge from '../Common/StatusBadge';

export default function DealRecordCard(props: RecordCardProps): ReactNode {
  const query = useDeal(props.recordId);
  const formatMoney = useFormatMoney();
  return (
    <CardFrame
      {...props}
      recordType="deal"
      query={query}
      getContent={({ title, customerName, value, stage }) => ({
        title: joinDetails(customerName, title),
        details: joinDetails('Deal', formatMoney(value)),
        status: <StatusBadge {...DEAL_STAGE_BADGES[stage]} />,
      })}
    />
  );
}
