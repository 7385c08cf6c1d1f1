import { type ReactNode, useCallback, useState } from 'react';

import StatusIcon from './StatusIcon';
import TicketCard from './TicketCard';
import type { ProjectResponse, TicketStatus } from '../../api/generated';
import type { Board } from '../../hooks/Board/useBoard';
import { useModules } from '../../hooks/Board/useModules';
import { useChangeTicket } from '../../hooks/Board/useTicket';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import type { TicketCardData, TicketColumn } from '../../types/board';
import type { KanbanMove } from '../../types/kanban';
import { formatShortDate } from '../../utils/dates';
import {
  formatPoints,
  formatTicketKey,
  TICKET_PRIORITY_LABELS,
  TICKET_STATUS_LABELS,
} from '../../utils/tickets';
import FloatingActionButton from '../Common/FloatingActionButton';
import KanbanBoard from '../Kanban/KanbanBoard';

interface TicketKanbanProps {
  project: ProjectResponse;
  board: Board;
  isFiltered: boolean;
  onCreateTicket: (status: TicketStatus) => void;
}

export default function TicketKanban({
  project,
  board,
  isFiltered,
  onCreateTicket,
}: TicketKanbanProps): ReactNode {
  const navigation = useAppNavigation();
  const changeTicket = useChangeTicket();
  const getMemberName = useGetMemberName();
  const today = useWorkspaceToday();
  const modules = useModules(project.id).data;
  const [visibleColumnIndex, setVisibleColumnIndex] = useState(() =>
    findInitialColumnIndex(board.columns),
  );

  const renderCard = useCallback(
    (ticket: TicketCardData) => (
      <TicketCard
        ticket={ticket}
        projectKey={project.key}
        moduleName={modules?.find(({ id }) => id === ticket.moduleId)?.name}
        today={today}
      />
    ),
    [project.key, modules, today],
  );
  const getCardLabel = useCallback(
    ({ number, title, priority, points, assigneeId, dueDate, isPending }: TicketCardData) =>
      [
        formatTicketKey(project.key, number),
        title,
        TICKET_PRIORITY_LABELS[priority],
        formatPoints(points),
        getMemberName(assigneeId),
        dueDate && `due ${formatShortDate(dueDate)}`,
        isPending && 'pending',
      ]
        .filter(Boolean)
        .join(', '),
    [project.key, getMemberName],
  );
  const handlePressCard = useCallback(
    ({ id }: TicketCardData) => navigation.navigate('TicketDetail', { ticketId: id }),
    [navigation],
  );

  function handleMoveCard({
    card,
    toColumnId,
    previousCardId,
  }: KanbanMove<TicketCardData, TicketStatus>): void {
    changeTicket(card, {
      ...(toColumnId !== card.status && { status: toColumnId }),
      previousTicketId: previousCardId,
    });
  }

  const columns = board.columns.map((column) => ({
    id: column.status,
    title: TICKET_STATUS_LABELS[column.status],
    renderIcon: (size: number) => <StatusIcon status={column.status} size={size} />,
    count: column.ticketCount,
    totalLabel: formatPoints(column.points),
    cards: column.items,
    paging: {
      hasNextPage: column.nextCursor !== null,
      isFetching: board.query.isFetching,
      fetchNextPage: () => board.fetchNextPage(column),
    },
  }));

  return (
    <>
      <KanbanBoard
        columns={columns}
        initialColumnIndex={visibleColumnIndex}
        emptyLabel={isFiltered ? 'No tickets match the filters' : 'No tickets'}
        renderCard={renderCard}
        getCardLabel={getCardLabel}
        getCardName={({ number }) => formatTicketKey(project.key, number)}
        onPressCard={handlePressCard}
        onMoveCard={project.isArchived ? undefined : handleMoveCard}
        onVisibleColumnChange={setVisibleColumnIndex}
        onRefresh={board.query.refetch}
      />
      {!project.isArchived && (
        <FloatingActionButton
          label="New ticket"
          onPress={() => onCreateTicket(columns[visibleColumnIndex]?.id ?? 'todo')}
        />
      )}
    </>
  );
}

/** Todo, unless it is empty and another column is not. */
function findInitialColumnIndex(columns: readonly TicketColumn[]): number {
  const todoIndex = columns.findIndex(({ status }) => status === 'todo');
  const filledIndex = columns.findIndex(({ ticketCount }) => ticketCount > 0);
  return filledIndex === -1 || columns[todoIndex]?.ticketCount ? todoIndex : filledIndex;
}
