import type { ReactNode } from 'react';

import Icon from '../Common/Icon';
import MemberAvatar from '../Common/MemberAvatar';

interface AssigneeAvatarProps {
  assigneeId: string | null;
  size: number;
}

export default function AssigneeAvatar({ assigneeId, size }: AssigneeAvatarProps): ReactNode {
  return assigneeId ? (
    <MemberAvatar userId={assigneeId} size={size} />
  ) : (
    <Icon name="account-circle-outline" size={size} color="textMuted" />
  );
}
