import { type ReactNode, useCallback, useState } from 'react';

import DealCard from './DealCard';
import LossReasonSheet from './LossReasonSheet';
import PipelineSummary from './PipelineSummary';
import { addStageIcons } from './StageIcon';
import type { DealStage, DealSummary } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useSpreadsheetActions } from '../../hooks/Imports/useSpreadsheetActions';
import { useDealPipeline } from '../../hooks/Sales/useDeals';
import type { KanbanMove } from '../../types/kanban';
import { joinDetails } from '../../utils/text';
import EmptyState from '../Common/EmptyState';
import FloatingActionButton from '../Common/FloatingActionButton';
import ListIllustration from '../Common/ListIllustration';
import QueryBoundary from '../Common/QueryBoundary';
import KanbanBoard from '../Kanban/KanbanBoard';
import KanbanSkeleton from '../Kanban/KanbanSkeleton';

export default function DealBoard(): ReactNode {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_sales');
  const formatAmount = useFormatMoney();
  const { query, columns, isEmpty, moveCard } = useDealPipeline();
  const [visibleColumnIndex, setVisibleColumnIndex] = useState(0);
  const [lostDealId, setLostDealId] = useState<string | null>(null);
  const { importAction } = useSpreadsheetActions('deal');
  const handlePressCard = useCallback(
    ({ id }: DealSummary) => navigation.navigate('DealDetail', { dealId: id }),
    [navigation],
  );
  const getCardLabel = useCallback(
    (deal: DealSummary) => joinDetails(deal.title, deal.customerName, formatAmount(deal.value)),
    [formatAmount],
  );
  const addAction = canWrite && {
    label: 'New deal',
    onPress: () => navigation.navigate('DealForm'),
  };

  async function handleMoveCard(move: KanbanMove<DealSummary, DealStage>): Promise<void> {
    if ((await moveCard(move)) && move.toColumnId === 'lost') {
      setLostDealId(move.card.id);
    }
  }

  return (
    <QueryBoundary query={query} skeleton={<KanbanSkeleton />}>
      {(pipeline) =>
        isEmpty ? (
          <EmptyState
            illustration={<ListIllustration icon="tag-outline" />}
            title="No deals yet"
            message="Follow each sale from prospect to won, and see what it’s worth."
            action={addAction && { ...addAction, icon: 'plus' }}
            secondaryAction={importAction}
          />
        ) : (
          <>
            <PipelineSummary pipeline={pipeline} visibleColumnIndex={visibleColumnIndex} />
            <KanbanBoard
              columns={addStageIcons(columns)}
              renderCard={renderDealCard}
              getCardLabel={getCardLabel}
              getCardName={({ title }) => title}
              emptyLabel="No deals in this stage"
              isReorderable={false}
              onPressCard={handlePressCard}
              onMoveCard={canWrite ? handleMoveCard : undefined}
              onVisibleColumnChange={setVisibleColumnIndex}
              onRefresh={query.refetch}
            />
            {addAction && <FloatingActionButton {...addAction} />}
            {lostDealId && (
              <LossReasonSheet dealId={lostDealId} onClose={() => setLostDealId(null)} />
            )}
          </>
        )
      }
    </QueryBoundary>
  );
}

function renderDealCard(deal: DealSummary): ReactNode {
  return <DealCard deal={deal} />;
}
