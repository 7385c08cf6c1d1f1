import type { ReactNode } from 'react';

import NewTicketForm from '../../components/Board/NewTicketForm';
import NoProjectsState from '../../components/Board/NoProjectsState';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import { useProjects, useSelectedProject } from '../../hooks/Board/useProjects';
import type { ScreenProps } from '../../types/routes';

export default function TicketFormScreen({ route }: ScreenProps<'TicketForm'>): ReactNode {
  const query = useProjects();
  const { project: boardProject } = useSelectedProject();
  const projects = (query.data ?? []).filter(
    ({ id, isArchived }) => !isArchived || id === route.params.projectId,
  );
  const initialProject =
    projects.find(({ id }) => id === (route.params.projectId ?? boardProject?.id)) ?? projects[0];
  if (initialProject) {
    return (
      <NewTicketForm params={route.params} projects={projects} initialProject={initialProject} />
    );
  }
  return (
    <Screen header={<StackHeader title="New ticket" backIcon="close" />}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {() => <NoProjectsState />}
      </QueryBoundary>
    </Screen>
  );
}
