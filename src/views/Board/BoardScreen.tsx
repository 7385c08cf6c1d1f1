import type { ReactNode } from 'react';
import { View } from 'react-native';

import { boardStyles } from './styles/boardStyles';
import NoProjectsState from '../../components/Board/NoProjectsState';
import ProjectBoard from '../../components/Board/ProjectBoard';
import ProjectPickerSheet from '../../components/Board/ProjectPickerSheet';
import IconButton from '../../components/Common/IconButton';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import TabHeader from '../../components/Common/TabHeader';
import KanbanSkeleton from '../../components/Kanban/KanbanSkeleton';
import { useProjects, useSelectedProject } from '../../hooks/Board/useProjects';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';

export default function BoardScreen(): ReactNode {
  const navigation = useAppNavigation();
  const projectsQuery = useProjects();
  const { project, selectProject } = useSelectedProject();
  const picker = useDisclosure();
  return (
    <Screen
      offlineMessage="Changes will sync when you reconnect."
      header={
        <TabHeader title={project?.name ?? 'Board'} onTitlePress={project && picker.open}>
          {project && (
            <IconButton
              icon="chart-line"
              label="Progress"
              onPress={() => navigation.navigate('CycleProgress', { projectId: project.id })}
            />
          )}
        </TabHeader>
      }
    >
      <QueryBoundary
        query={projectsQuery}
        skeleton={
          <View style={boardStyles.skeleton}>
            <KanbanSkeleton />
          </View>
        }
      >
        {() =>
          project ? <ProjectBoard key={project.id} project={project} /> : <NoProjectsState />
        }
      </QueryBoundary>
      {project && (
        <ProjectPickerSheet
          isOpen={picker.isOpen}
          onClose={picker.close}
          projectId={project.id}
          onChange={selectProject}
        />
      )}
    </Screen>
  );
}
