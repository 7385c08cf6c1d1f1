import type { ReactNode } from 'react';

import AmountRow from './AmountRow';
import type { DealSummary } from '../../api/generated';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { DEAL_STAGE_BADGES } from '../../utils/salesLabels';

interface DealRowProps {
  deal: DealSummary;
  onPress: () => void;
}

export default function DealRow({ deal, onPress }: DealRowProps): ReactNode {
  const formatAmount = useFormatMoney();
  return (
    <AmountRow
      title={deal.title}
      subtitle={deal.customerName}
      amount={formatAmount(deal.value)}
      badge={DEAL_STAGE_BADGES[deal.stage]}
      onPress={onPress}
    />
  );
}
