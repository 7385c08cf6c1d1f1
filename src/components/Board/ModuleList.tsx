import type { ReactNode } from 'react';

import { useDeleteModule, useModules } from '../../hooks/Board/useModules';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import ButtonRow from '../Common/ButtonRow';
import DeleteButton from '../Common/DeleteButton';
import EmptyState from '../Common/EmptyState';
import FloatingActionButton from '../Common/FloatingActionButton';
import IconTile from '../Common/IconTile';
import ListIllustration from '../Common/ListIllustration';
import QueryList from '../Common/QueryList';

interface ModuleListProps {
  projectId: string;
  canPlan: boolean;
}

export default function ModuleList({ projectId, canPlan }: ModuleListProps): ReactNode {
  const navigation = useAppNavigation();
  const query = useModules(projectId);
  const deleteModule = useDeleteModule();
  const createAction = {
    label: 'New module',
    onPress: () => navigation.navigate('ModuleForm', { projectId }),
  };
  return (
    <>
      <QueryList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item: module }) => (
          <ButtonRow
            title={module.name}
            leading={<IconTile icon="cube-outline" />}
            onPress={
              canPlan ? () => navigation.navigate('ModuleForm', { projectId, module }) : undefined
            }
            button={
              canPlan && (
                <DeleteButton
                  name={module.name}
                  message="Its tickets stay on the board, without a module."
                  onConfirm={() => deleteModule.mutate(module.id)}
                />
              )
            }
          />
        )}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="cube-outline" />}
            title="No modules yet"
            message="A module groups the tickets of one part of the project."
            action={canPlan && { ...createAction, icon: 'plus' }}
          />
        }
      />
      {canPlan && Boolean(query.data?.length) && <FloatingActionButton {...createAction} />}
    </>
  );
}
