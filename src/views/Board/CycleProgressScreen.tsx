import type { ReactNode } from 'react';
import { View } from 'react-native';

import { boardStyles } from './styles/boardStyles';
import type { CycleResponse } from '../../api/generated';
import CycleReport from '../../components/Board/CycleReport';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import PeriodSelector from '../../components/Common/PeriodSelector';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import { useCycles } from '../../hooks/Board/useCycles';
import { useCanPlan, useProject } from '../../hooks/Board/useProjects';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import type { ScreenProps } from '../../types/routes';
import { formatDateRange } from '../../utils/dateRanges';

export default function CycleProgressScreen({
  route,
  navigation,
}: ScreenProps<'CycleProgress'>): ReactNode {
  const { projectId, cycleId } = route.params;
  const project = useProject(projectId);
  const canPlan = useCanPlan(project);
  const today = useWorkspaceToday();
  const query = useCycles(projectId);
  const cycles = query.data ?? [];
  const cycle =
    cycles.find(({ id }) => id === cycleId) ??
    cycles.find(({ startDate }) => startDate <= today) ??
    cycles.at(-1);

  function getStepHandler(targetCycle: CycleResponse | undefined): (() => void) | undefined {
    return targetCycle && (() => navigation.setParams({ cycleId: targetCycle.id }));
  }

  return (
    <Screen header={<StackHeader title="Progress" subtitle={project?.name} />}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {() =>
          cycle ? (
            <>
              <View style={boardStyles.selector}>
                <PeriodSelector
                  title={cycle.name}
                  detail={formatDateRange(cycle.startDate, cycle.endDate)}
                  unit="cycle"
                  onPrevious={getStepHandler(cycles[cycles.indexOf(cycle) + 1])}
                  onNext={getStepHandler(cycles[cycles.indexOf(cycle) - 1])}
                />
              </View>
              <CycleReport key={cycle.id} cycle={cycle} />
            </>
          ) : (
            <EmptyState
              illustration={<ListIllustration icon="chart-line" />}
              title="No cycles yet"
              message="Group tickets into a cycle to follow its burndown here."
              action={
                canPlan && {
                  label: 'New cycle',
                  icon: 'plus',
                  onPress: () => navigation.navigate('CycleForm', { projectId }),
                }
              }
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
