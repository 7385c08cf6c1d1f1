import { type ReactNode, useState } from 'react';

import { isAccessError } from '../../api/errors';
import ArchivedProjectBanner from '../../components/Board/ArchivedProjectBanner';
import CommentComposer from '../../components/Board/CommentComposer';
import CommentList from '../../components/Board/CommentList';
import RefusedChangesBanner from '../../components/Board/RefusedChangesBanner';
import TicketAttachments from '../../components/Board/TicketAttachments';
import TicketMenu from '../../components/Board/TicketMenu';
import TicketOverview from '../../components/Board/TicketOverview';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import IconButton from '../../components/Common/IconButton';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import type { CommentData } from '../../hooks/Board/useComments';
import { useProject } from '../../hooks/Board/useProjects';
import { useTicket } from '../../hooks/Board/useTicket';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import type { ScreenProps } from '../../types/routes';
import { joinDetails } from '../../utils/text';
import { formatTicketKey } from '../../utils/tickets';

export default function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>): ReactNode {
  const { ticketId } = route.params;
  const query = useTicket(ticketId);
  const project = useProject(query.data?.projectId);
  const textEditor = useDisclosure();
  const [editedComment, setEditedComment] = useState<CommentData | null>(null);
  const ticket = isAccessError(query.error) ? undefined : query.data;
  const canEdit = ticket !== undefined && !project?.isArchived;
  const ticketKey = ticket && project ? formatTicketKey(project.key, ticket.number) : 'Ticket';
  return (
    <Screen
      offlineMessage="Changes will sync when you reconnect."
      footerFill="surface"
      header={
        <StackHeader
          title={ticketKey}
          subtitle={joinDetails(ticket?.isPending && 'Pending', project?.name)}
        >
          {canEdit && (
            <IconButton
              icon="pencil-outline"
              label="Edit title and description"
              onPress={textEditor.open}
            />
          )}
          {ticket && <TicketMenu ticket={ticket} ticketKey={ticketKey} canEdit={canEdit} />}
        </StackHeader>
      }
      footer={
        canEdit && (
          <CommentComposer
            ticket={ticket}
            editedComment={editedComment}
            onEndEdit={() => setEditedComment(null)}
          />
        )
      }
    >
      <ArchivedProjectBanner project={project} />
      <RefusedChangesBanner ticketId={ticketId} />
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(loadedTicket) => (
          <CommentList
            ticket={loadedTicket}
            onEditComment={canEdit ? setEditedComment : undefined}
            onRefresh={query.refetch}
          >
            <TicketOverview ticket={loadedTicket} canEdit={canEdit} textEditor={textEditor} />
            <TicketAttachments ticket={loadedTicket} canEdit={canEdit} />
          </CommentList>
        )}
      </QueryBoundary>
    </Screen>
  );
}
