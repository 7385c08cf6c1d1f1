import type { Permission, UserResponse, WorkspaceResponse } from '../../api/generated';
import { useSessionStore } from '../../stores/sessionStore';
import { getIsoDateInTimeZone } from '../../utils/dates';

export function useCurrentUser(): UserResponse {
  const user = useSessionStore((state) => state.user);
  if (!user) {
    throw new Error('useCurrentUser was called while signed out');
  }
  return user;
}

export function useWorkspace(): WorkspaceResponse {
  const workspace = useSessionStore(({ workspaces, workspaceId }) =>
    workspaces?.find(({ id }) => id === workspaceId),
  );
  if (!workspace) {
    throw new Error('useWorkspace was called outside an open workspace');
  }
  return workspace;
}

export function useHasPermission(permission: Permission): boolean {
  return useWorkspace().permissions.includes(permission);
}

/** Returns today's date in the workspace's time zone, as `YYYY-MM-DD`. */
export function useWorkspaceToday(): string {
  return getIsoDateInTimeZone(new Date(), useWorkspace().timeZone);
}
