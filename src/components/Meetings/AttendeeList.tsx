import type { ReactNode } from 'react';

import type { MeetingResponse, Rsvp } from '../../api/generated';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { listParticipantIds } from '../../utils/meetings';
import { joinDetails } from '../../utils/text';
import ListRow from '../Common/ListRow';
import MemberAvatar from '../Common/MemberAvatar';
import SectionHeader from '../Common/SectionHeader';
import StatusBadge, { type StatusBadgeProps } from '../Common/StatusBadge';

const RSVP_BADGES: Record<Rsvp, StatusBadgeProps> = {
  pending: { label: 'Not answered', variant: 'neutral' },
  accepted: { label: 'Accepted', variant: 'success' },
  declined: { label: 'Declined', variant: 'danger' },
};

interface AttendeeListProps {
  meeting: MeetingResponse;
}

export default function AttendeeList({ meeting }: AttendeeListProps): ReactNode {
  const getMemberName = useGetMemberName();
  const isLargeText = useIsLargeText();
  const userIds = listParticipantIds(meeting);
  return (
    <>
      <SectionHeader title="Attendees" detail={userIds.length} />
      {userIds.map((userId) => {
        const rsvp = meeting.invitees.find((invitee) => invitee.userId === userId)?.rsvp;
        const isOrganiser = userId === meeting.createdBy;
        const badge = rsvp && !(isOrganiser && rsvp === 'accepted') ? RSVP_BADGES[rsvp] : undefined;
        return (
          <ListRow
            key={userId}
            accessible
            title={getMemberName(userId)}
            subtitle={joinDetails(isOrganiser && 'Organiser', isLargeText && badge?.label)}
            leading={<MemberAvatar userId={userId} size={32} />}
            trailing={badge && !isLargeText && <StatusBadge {...badge} />}
          />
        );
      })}
    </>
  );
}
