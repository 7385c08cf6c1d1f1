import { type ReactNode, useCallback } from 'react';

import PipelineCardContent from './PipelineCardContent';
import { addStageIcons } from './StageIcon';
import type { LeadSummary } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useSpreadsheetActions } from '../../hooks/Imports/useSpreadsheetActions';
import { useLeadPipeline } from '../../hooks/Sales/useLeads';
import { formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import EmptyState from '../Common/EmptyState';
import FloatingActionButton from '../Common/FloatingActionButton';
import ListIllustration from '../Common/ListIllustration';
import QueryBoundary from '../Common/QueryBoundary';
import Tag from '../Common/Tag';
import KanbanBoard from '../Kanban/KanbanBoard';
import KanbanSkeleton from '../Kanban/KanbanSkeleton';

export default function LeadBoard(): ReactNode {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_sales');
  const { query, columns, isEmpty, moveCard } = useLeadPipeline();
  const { importAction } = useSpreadsheetActions('lead');
  const handlePressCard = useCallback(
    ({ id }: LeadSummary) => navigation.navigate('LeadDetail', { leadId: id }),
    [navigation],
  );
  const addAction = canWrite && {
    label: 'Add lead',
    onPress: () => navigation.navigate('LeadForm'),
  };
  return (
    <QueryBoundary query={query} skeleton={<KanbanSkeleton />}>
      {() =>
        isEmpty ? (
          <EmptyState
            illustration={<ListIllustration icon="account-plus-outline" />}
            title="No leads yet"
            message="Track people who might buy, and convert them into deals."
            action={addAction && { ...addAction, icon: 'plus' }}
            secondaryAction={importAction}
          />
        ) : (
          <>
            <KanbanBoard
              columns={addStageIcons(columns)}
              renderCard={renderLeadCard}
              getCardLabel={getLeadLabel}
              getCardName={getLeadLabel}
              emptyLabel="No leads in this stage"
              isReorderable={false}
              onPressCard={handlePressCard}
              onMoveCard={canWrite ? moveCard : undefined}
              onRefresh={query.refetch}
            />
            {addAction && <FloatingActionButton {...addAction} />}
          </>
        )
      }
    </QueryBoundary>
  );
}

function renderLeadCard(lead: LeadSummary): ReactNode {
  return (
    <PipelineCardContent title={lead.name} subtitle={lead.company} ownerId={lead.ownerId}>
      <Tag label={lead.source} />
      <AppText variant="caption" color="textMuted">
        {formatTimestamp(lead.createdAt)}
      </AppText>
    </PipelineCardContent>
  );
}

function getLeadLabel({ name, company }: LeadSummary): string {
  return joinDetails(name, company);
}
