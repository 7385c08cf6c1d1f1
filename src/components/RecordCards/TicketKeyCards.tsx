import type { ReactNode } from 'react';

import TicketRecordCard from './TicketRecordCard';
import { useProjects } from '../../hooks/Board/useProjects';
import { useTicketId } from '../../hooks/Chat/useRecordCards';
import { findTicketKeys, type TicketKey } from '../../utils/ticketKeys';

interface TicketKeyCardsProps {
  body: string;
  onLongPress: () => void;
}

/** A card for each ticket whose key is typed in `body`. */
export default function TicketKeyCards({ body, onLongPress }: TicketKeyCardsProps): ReactNode {
  const { data: projects = [] } = useProjects();
  return findTicketKeys(body, projects).map((ticketKey) => (
    <TicketKeyCard
      key={`${ticketKey.projectId}-${ticketKey.number}`}
      {...ticketKey}
      onLongPress={onLongPress}
    />
  ));
}

function TicketKeyCard({
  onLongPress,
  ...ticketKey
}: TicketKey & { onLongPress: () => void }): ReactNode {
  const ticketId = useTicketId(ticketKey);
  return ticketId && <TicketRecordCard recordId={ticketId} onLongPress={onLongPress} />;
}
