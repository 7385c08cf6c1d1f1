import type { ReactNode } from 'react';

import type { ProjectResponse } from '../../api/generated';
import { useSetProjectArchived } from '../../hooks/Board/useProjects';
import { useHasPermission } from '../../hooks/Common/useSession';
import Banner from '../Common/Banner';

interface ArchivedProjectBannerProps {
  project: ProjectResponse | undefined;
}

export default function ArchivedProjectBanner({ project }: ArchivedProjectBannerProps): ReactNode {
  const canRestore = useHasPermission('write_projects');
  const setArchived = useSetProjectArchived();
  if (!project?.isArchived) {
    return null;
  }
  const action = {
    label: 'Restore',
    isLoading: setArchived.isPending,
    onPress: () => setArchived.mutate({ id: project.id, isArchived: false }),
  };
  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      title="This project is archived"
      message="Its tickets can be read but not changed."
      action={canRestore ? action : undefined}
    />
  );
}
