import type { ReactNode } from 'react';

import CardFrame, { type RecordCardProps } from './CardFrame';
import { useProject } from '../../hooks/Board/useProjects';
import { useTicket } from '../../hooks/Board/useTicket';
import { joinDetails } from '../../utils/text';
import {
  formatPoints,
  formatTicketKey,
  TICKET_PRIORITY_LABELS,
  TICKET_STATUS_LABELS,
} from '../../utils/tickets';
import PriorityIcon from '../Board/PriorityIcon';
import StatusIcon from '../Board/StatusIcon';
import AppText from '../Common/AppText';

export default function TicketRecordCard(props: RecordCardProps): ReactNode {
  const query = useTicket(props.recordId);
  const project = useProject(query.data?.projectId);
  return (
    <CardFrame
      {...props}
      recordType="ticket"
      query={query}
      getContent={({ title, number, status, points, priority }) => ({
        title,
        icon: <StatusIcon status={status} />,
        details: joinDetails(
          project && formatTicketKey(project.key, number),
          TICKET_STATUS_LABELS[status],
          points > 0 && formatPoints(points),
        ),
        status: priority !== 'none' && (
          <>
            <PriorityIcon priority={priority} />
            <AppText variant="caption" color="textMuted">
              {TICKET_PRIORITY_LABELS[priority]}
            </AppText>
          </>
        ),
      })}
    />
  );
}
