import type { ReactNode } from 'react';

import EmptyState from './EmptyState';
import ListIllustration from './ListIllustration';
import { useActiveMembers } from '../../hooks/Common/useMembers';
import { formatList } from '../../utils/text';

const MAX_NAMED_ADMIN_COUNT = 2;

interface NoPermissionStateProps {
  title?: string;
  /** Completes "Ask Maya for …". */
  requirement?: string;
}

export default function NoPermissionState({
  title = 'You don’t have access',
  requirement = 'access',
}: NoPermissionStateProps): ReactNode {
  const adminNames = (useActiveMembers().data ?? [])
    .filter(({ isAdmin }) => isAdmin)
    .slice(0, MAX_NAMED_ADMIN_COUNT)
    .map(({ displayName }) => displayName);
  return (
    <EmptyState
      illustration={<ListIllustration icon="lock-outline" tone="warning" />}
      title={title}
      message={`Ask ${formatList(adminNames, 'or') || 'a workspace admin'} for ${requirement}.`}
    />
  );
}
