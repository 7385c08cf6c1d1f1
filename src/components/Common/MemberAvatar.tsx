import type { ReactNode } from 'react';

import Avatar from './Avatar';
import { useMember } from '../../hooks/Common/useMembers';

interface MemberAvatarProps {
  userId: string;
  size: number;
}

export default function MemberAvatar({ userId, size }: MemberAvatarProps): ReactNode {
  const member = useMember(userId);
  return (
    <Avatar id={userId} name={member?.displayName ?? ''} imageUrl={member?.avatarUrl} size={size} />
  );
}
