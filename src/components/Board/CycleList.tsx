import type { ReactNode } from 'react';

import { useCycles, useDeleteCycle } from '../../hooks/Board/useCycles';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { findCurrentCycle, formatCycleDetails } from '../../utils/cycles';
import ButtonRow from '../Common/ButtonRow';
import DeleteButton from '../Common/DeleteButton';
import EmptyState from '../Common/EmptyState';
import FloatingActionButton from '../Common/FloatingActionButton';
import IconTile from '../Common/IconTile';
import ListIllustration from '../Common/ListIllustration';
import QueryList from '../Common/QueryList';

interface CycleListProps {
  projectId: string;
  canPlan: boolean;
}

export default function CycleList({ projectId, canPlan }: CycleListProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useWorkspaceToday();
  const query = useCycles(projectId);
  const deleteCycle = useDeleteCycle();
  const currentCycle = findCurrentCycle(query.data ?? [], today);
  const createAction = {
    label: 'New cycle',
    onPress: () => navigation.navigate('CycleForm', { projectId }),
  };
  return (
    <>
      <QueryList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item: cycle }) => (
          <ButtonRow
            title={cycle.name}
            subtitle={formatCycleDetails(cycle, today)}
            leading={
              <IconTile
                icon="sync"
                color={cycle.endDate < today ? 'textMuted' : 'accentText'}
                fill={cycle === currentCycle ? 'accentSubtle' : 'surface'}
              />
            }
            hasChevron={!canPlan}
            onPress={() =>
              canPlan
                ? navigation.navigate('CycleForm', { projectId, cycle })
                : navigation.navigate('CycleProgress', { projectId, cycleId: cycle.id })
            }
            button={
              canPlan && (
                <DeleteButton
                  name={cycle.name}
                  message="Its tickets stay on the board, without a cycle. Its chart is deleted."
                  onConfirm={() => deleteCycle.mutate(cycle.id)}
                />
              )
            }
          />
        )}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="sync" />}
            title="No cycles yet"
            message="A cycle is a fixed period of work, with its own burndown."
            action={canPlan && { ...createAction, icon: 'plus' }}
          />
        }
      />
      {canPlan && Boolean(query.data?.length) && <FloatingActionButton {...createAction} />}
    </>
  );
}
