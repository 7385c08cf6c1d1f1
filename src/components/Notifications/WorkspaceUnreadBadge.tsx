import type { ReactNode } from 'react';

import { useUnreadNotificationCount } from '../../hooks/Notifications/useInbox';
import CountBadge from '../Common/CountBadge';

interface WorkspaceUnreadBadgeProps {
  workspaceId: string;
}

export default function WorkspaceUnreadBadge({
  workspaceId,
}: WorkspaceUnreadBadgeProps): ReactNode {
  return <CountBadge count={useUnreadNotificationCount(workspaceId)} isAccent />;
}
