import { useCycles } from './useCycles';
import { useModules } from './useModules';
import type { CycleResponse, ModuleResponse } from '../../api/generated';
import {
  type BoardSelection,
  CURRENT_CYCLE,
  saveBoardSelection,
  useBoardStore,
} from '../../stores/boardStore';
import type { TicketFilter } from '../../types/board';
import { findCurrentCycle } from '../../utils/cycles';
import { useCurrentUser, useWorkspaceToday } from '../Common/useSession';

const EMPTY_SELECTION: BoardSelection = { cycleId: null, moduleId: null, isMine: false };

export interface BoardFilters {
  filter: TicketFilter;
  cycle: CycleResponse | undefined;
  module: ModuleResponse | undefined;
  selectCycle: (cycleId: string | null) => void;
  selectModule: (moduleId: string | null) => void;
  toggleMine: () => void;
}

/** A project's remembered filters. One whose cycle or module was deleted no longer applies. */
export function useBoardFilters(projectId: string): BoardFilters {
  const userId = useCurrentUser().id;
  const key = `${userId}:${projectId}`;
  const selection = useBoardStore(({ selections }) => selections[key] ?? EMPTY_SELECTION);
  const cycles = useCycles(projectId).data ?? [];
  const currentCycle = findCurrentCycle(cycles, useWorkspaceToday());
  const cycle =
    selection.cycleId === CURRENT_CYCLE
      ? currentCycle
      : cycles.find(({ id }) => id === selection.cycleId);
  const module = useModules(projectId).data?.find(({ id }) => id === selection.moduleId);

  function updateSelection(changes: Partial<BoardSelection>): void {
    saveBoardSelection(key, { ...selection, ...changes });
  }

  return {
    filter: {
      cycleId: cycle?.id ?? null,
      moduleId: module?.id ?? null,
      assigneeId: selection.isMine ? userId : null,
    },
    cycle,
    module,
    selectCycle: (cycleId) =>
      updateSelection({ cycleId: cycleId === currentCycle?.id ? CURRENT_CYCLE : cycleId }),
    selectModule: (moduleId) => updateSelection({ moduleId }),
    toggleMine: () => updateSelection({ isMine: !selection.isMine }),
  };
}
