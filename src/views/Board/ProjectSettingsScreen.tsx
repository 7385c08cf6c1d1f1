import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { boardStyles } from './styles/boardStyles';
import ArchivedProjectBanner from '../../components/Board/ArchivedProjectBanner';
import CycleList from '../../components/Board/CycleList';
import ModuleList from '../../components/Board/ModuleList';
import ConfirmingMenuButton from '../../components/Common/ConfirmingMenuButton';
import Screen from '../../components/Common/Screen';
import SegmentedControl from '../../components/Common/SegmentedControl';
import StackHeader from '../../components/Common/StackHeader';
import { useCanPlan, useProject, useSetProjectArchived } from '../../hooks/Board/useProjects';
import type { ScreenProps } from '../../types/routes';

const SEGMENTS = [
  { value: 'cycles', label: 'Cycles' },
  { value: 'modules', label: 'Modules' },
];

const ARCHIVE_CONFIRMATION = {
  title: 'Archive this project?',
  message: 'Its tickets become read-only. You can restore it at any time.',
  confirmLabel: 'Archive',
};

export default function ProjectSettingsScreen({
  route,
  navigation,
}: ScreenProps<'ProjectSettings'>): ReactNode {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const canPlan = useCanPlan(project);
  const setArchived = useSetProjectArchived();
  const [segment, setSegment] = useState('cycles');
  return (
    <Screen
      header={
        <StackHeader title={project?.name ?? 'Project'} subtitle={project?.key}>
          {project && canPlan && (
            <ConfirmingMenuButton
              actions={[
                {
                  label: 'Rename project',
                  icon: 'pencil-outline',
                  onPress: () => navigation.navigate('ProjectForm', { project }),
                },
                {
                  label: 'Archive project',
                  icon: 'archive-outline',
                  isDestructive: true,
                  confirmation: ARCHIVE_CONFIRMATION,
                  onPress: () => setArchived.mutate({ id: projectId, isArchived: true }),
                },
              ]}
            />
          )}
        </StackHeader>
      }
    >
      <ArchivedProjectBanner project={project} />
      <View style={boardStyles.selector}>
        <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'cycles' ? (
        <CycleList projectId={projectId} canPlan={canPlan} />
      ) : (
        <ModuleList projectId={projectId} canPlan={canPlan} />
      )}
    </Screen>
  );
}
