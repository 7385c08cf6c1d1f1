import type { ReactNode } from 'react';

import type { MemberResponse } from '../../api/generated';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { formatRoles } from '../../utils/roles';
import ListRow, { type ListRowProps } from '../Common/ListRow';
import MemberAvatar from '../Common/MemberAvatar';

interface MemberRowProps extends Pick<ListRowProps, 'trailing' | 'hasChevron' | 'onPress'> {
  member: MemberResponse;
}

export default function MemberRow({ member, ...rowProps }: MemberRowProps): ReactNode {
  const isSelf = useCurrentUser().id === member.userId;
  return (
    <ListRow
      title={member.displayName}
      subtitle={formatRoles(member)}
      value={isSelf ? 'You' : undefined}
      leading={<MemberAvatar userId={member.userId} size={40} />}
      {...rowProps}
    />
  );
}
