import type { ReactNode } from 'react';

import { createCycleOptions, createModuleOptions } from './ticketOptions';
import type { BoardFilters } from '../../hooks/Board/useBoardFilters';
import { useCycles } from '../../hooks/Board/useCycles';
import { useModules } from '../../hooks/Board/useModules';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { formatCycleTiming } from '../../utils/cycles';
import AppText from '../Common/AppText';
import Chip from '../Common/Chip';
import ChipRow from '../Common/ChipRow';
import SelectChip from '../Common/SelectChip';

interface BoardFilterBarProps {
  projectId: string;
  filters: BoardFilters;
}

export default function BoardFilterBar({ projectId, filters }: BoardFilterBarProps): ReactNode {
  const { filter, cycle, module } = filters;
  const today = useWorkspaceToday();
  const cycles = useCycles(projectId).data ?? [];
  const modules = useModules(projectId).data ?? [];
  return (
    <ChipRow>
      <SelectChip
        title="Cycle"
        options={createCycleOptions(cycles, today, 'All cycles')}
        value={filter.cycleId}
        isSelected={cycle !== undefined}
        onChange={filters.selectCycle}
      />
      <SelectChip
        title="Module"
        options={createModuleOptions(modules, 'All modules')}
        value={filter.moduleId}
        isSelected={module !== undefined}
        onChange={filters.selectModule}
      />
      <Chip label="Mine" isSelected={filter.assigneeId !== null} onPress={filters.toggleMine} />
      {cycle && (
        <AppText variant="caption" color="textMuted">
          {formatCycleTiming(cycle, today)}
        </AppText>
      )}
    </ChipRow>
  );
}
