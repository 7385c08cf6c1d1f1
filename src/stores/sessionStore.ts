import { create } from 'zustand';

import type { SessionResponse, UserResponse, WorkspaceResponse } from '../api/generated';

export interface SessionState {
  token: string | null;
  user: UserResponse | null;
  /** Null until the list has loaded once. */
  workspaces: WorkspaceResponse[] | null;
  workspaceId: string | null;
}

export const SIGNED_OUT_STATE: SessionState = {
  token: null,
  user: null,
  workspaces: null,
  workspaceId: null,
};

export const useSessionStore = create<SessionState>(() => SIGNED_OUT_STATE);

export function startSession({ token, user }: SessionResponse): void {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, token, user });
}

export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT_STATE);
}

export function updateUser(user: UserResponse): void {
  useSessionStore.setState((state) => (state.user?.id === user.id ? { user } : state));
}

/** Closes the open workspace if `workspaces` does not have it. */
export function setWorkspaces(workspaces: WorkspaceResponse[]): void {
  useSessionStore.setState(({ workspaceId }) => ({
    workspaces,
    workspaceId: workspaces.some(({ id }) => id === workspaceId) ? workspaceId : null,
  }));
}

/** Adds or updates `workspace` in the list, and opens it. */
export function openWorkspace(workspace: WorkspaceResponse): void {
  const workspaces = useSessionStore.getState().workspaces ?? [];
  useSessionStore.setState({
    workspaces: workspaces.some(({ id }) => id === workspace.id)
      ? workspaces.map((item) => (item.id === workspace.id ? workspace : item))
      : [...workspaces, workspace],
    workspaceId: workspace.id,
  });
}

export function closeWorkspace(): void {
  useSessionStore.setState({ workspaceId: null });
}

export function removeWorkspace(workspaceId: string): void {
  const { workspaces } = useSessionStore.getState();
  if (workspaces) {
    setWorkspaces(workspaces.filter(({ id }) => id !== workspaceId));
  }
}
