import type { ReactNode } from 'react';

import AmountRow from './AmountRow';
import type { DealSummary } from '../../api/generated';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { DEAL_STAGE_BADGES } from '../../utils/salesLabels';

interface DealRowProps {
  deal: DealSummary;
  /** Names the customer instead of the owner. */
  showsCustomer?: boolean;
  onPress: () => void;
}

export default function DealRow({ deal, showsCustomer, onPress }: DealRowProps): ReactNode {
  const formatAmount = useFormatMoney();
  const getMemberName = useGetMemberName();
  return (
    <AmountRow
      title={deal.title}
      subtitle={showsCustomer ? deal.customerName : getMemberName(deal.ownerId)}
      amount={formatAmount(deal.value)}
      badge={DEAL_STAGE_BADGES[deal.stage]}
      onPress={onPress}
    />
  );
}
