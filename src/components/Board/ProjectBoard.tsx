import type { ReactNode } from 'react';

import ArchivedProjectBanner from './ArchivedProjectBanner';
import BoardFilterBar from './BoardFilterBar';
import BoardIllustration from './BoardIllustration';
import CarryOverBanner from './CarryOverBanner';
import RefusedChangesBanner from './RefusedChangesBanner';
import TicketKanban from './TicketKanban';
import type { ProjectResponse, TicketStatus } from '../../api/generated';
import { useBoard } from '../../hooks/Board/useBoard';
import { useBoardFilters } from '../../hooks/Board/useBoardFilters';
import { useCycles } from '../../hooks/Board/useCycles';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { useSpreadsheetActions } from '../../hooks/Imports/useSpreadsheetActions';
import { countDaysBetween } from '../../utils/dateRanges';
import EmptyState from '../Common/EmptyState';
import QueryBoundary from '../Common/QueryBoundary';
import KanbanSkeleton from '../Kanban/KanbanSkeleton';

const CARRY_OVER_OFFER_DAYS = 14;

interface ProjectBoardProps {
  project: ProjectResponse;
}

export default function ProjectBoard({ project }: ProjectBoardProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useWorkspaceToday();
  const filters = useBoardFilters(project.id);
  const board = useBoard(project.id, filters.filter);
  const endedCycle = useCycles(project.id).data?.find(
    ({ endDate }) => endDate < today && countDaysBetween(endDate, today) <= CARRY_OVER_OFFER_DAYS,
  );
  const { importAction } = useSpreadsheetActions('ticket', project.id);
  const isFiltered = Object.values(filters.filter).some(Boolean);
  const isNewProject =
    !isFiltered &&
    !project.isArchived &&
    board.columns.every(({ ticketCount }) => ticketCount === 0);

  function handleCreateTicket(status: TicketStatus): void {
    navigation.navigate('TicketForm', {
      projectId: project.id,
      defaults: { ...filters.filter, status },
    });
  }

  return (
    <>
      <ArchivedProjectBanner project={project} />
      <RefusedChangesBanner />
      {endedCycle && <CarryOverBanner cycle={endedCycle} />}
      <BoardFilterBar projectId={project.id} filters={filters} />
      <QueryBoundary query={board.query} skeleton={<KanbanSkeleton />}>
        {() =>
          isNewProject ? (
            <EmptyState
              illustration={<BoardIllustration />}
              title="Add the first ticket"
              message="Write down a piece of work, then hold its card to drag it across the board."
              action={{
                label: 'New ticket',
                icon: 'plus',
                onPress: () => handleCreateTicket('todo'),
              }}
              secondaryAction={importAction}
            />
          ) : (
            <TicketKanban
              project={project}
              board={board}
              isFiltered={isFiltered}
              onCreateTicket={handleCreateTicket}
            />
          )
        }
      </QueryBoundary>
    </>
  );
}
