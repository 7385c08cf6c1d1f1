import type { ReactNode } from 'react';

import type { MeetingResponse, Rsvp } from '../../api/generated';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { listParticipantIds } from '../../utils/meetings';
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
  const userIds = listParticipantIds(meeting);
  return (
    <>
      <SectionHeader title="Attendees" detail={userIds.length} />
      {userIds.map((userId) => {
        const rsvp = meeting.invitees.find((invitee) => invitee.userId === userId)?.rsvp;
        return (
          <ListRow
            key={userId}
            accessible
            title={getMemberName(userId)}
            value={userId === meeting.createdBy ? 'Organiser' : undefined}
            leading={<MemberAvatar userId={userId} size={32} />}
            trailing={rsvp && <StatusBadge {...RSVP_BADGES[rsvp]} />}
          />
        );
      })}
    </>
  );
}
