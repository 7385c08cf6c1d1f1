import type { ReactNode } from 'react';

import PipelineCardContent from './PipelineCardContent';
import type { DealSummary } from '../../api/generated';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { getDealCardBadge } from '../../utils/salesLabels';
import AppText from '../Common/AppText';
import StatusBadge from '../Common/StatusBadge';

interface DealCardProps {
  deal: DealSummary;
}

export default function DealCard({ deal }: DealCardProps): ReactNode {
  const formatAmount = useFormatMoney();
  const badge = getDealCardBadge(deal, useWorkspaceToday());
  return (
    <PipelineCardContent title={deal.title} subtitle={deal.customerName} ownerId={deal.ownerId}>
      <AppText variant="headline" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatAmount(deal.value)}
      </AppText>
      {badge && <StatusBadge {...badge} />}
    </PipelineCardContent>
  );
}
