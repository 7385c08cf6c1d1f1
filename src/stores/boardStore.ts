import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** As a `cycleId`, this follows whichever cycle is running. */
export const CURRENT_CYCLE = 'current';

export interface BoardSelection {
  cycleId: string | null;
  moduleId: string | null;
  isMine: boolean;
}

interface BoardState {
  /** Keyed by `userId:workspaceId`. */
  projectIds: Record<string, string>;
  /** Keyed by `userId:projectId`. */
  selections: Record<string, BoardSelection>;
}

export const useBoardStore = create<BoardState>()(
  persist(() => ({ projectIds: {}, selections: {} }), {
    name: 'board',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function saveProjectId(key: string, projectId: string): void {
  useBoardStore.setState(({ projectIds }) => ({ projectIds: { ...projectIds, [key]: projectId } }));
}

export function saveBoardSelection(key: string, selection: BoardSelection): void {
  useBoardStore.setState(({ selections }) => ({ selections: { ...selections, [key]: selection } }));
}
