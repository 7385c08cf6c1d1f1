import type { ReactNode } from 'react';

import BoardIllustration from './BoardIllustration';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useHasPermission, useWorkspace } from '../../hooks/Common/useSession';
import EmptyState from '../Common/EmptyState';

export default function NoProjectsState(): ReactNode {
  const navigation = useAppNavigation();
  const canPlan = useHasPermission('write_projects');
  const { isAdmin } = useWorkspace();
  return (
    <EmptyState
      illustration={<BoardIllustration />}
      title={canPlan ? 'Plan your first project' : 'No projects yet'}
      message={
        canPlan
          ? 'Add tickets, group them into cycles and drag them from Backlog to Done.'
          : 'An admin or someone with the Product role can create the first one.'
      }
      action={
        canPlan && {
          label: 'Create project',
          icon: 'plus',
          onPress: () => navigation.navigate('ProjectForm'),
        }
      }
      secondaryAction={
        isAdmin && {
          label: 'Invite teammates',
          onPress: () => navigation.navigate('InviteMembers'),
        }
      }
    />
  );
}
