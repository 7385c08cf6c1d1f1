import type { ReactNode } from 'react';

import EntryNavigator from './EntryNavigator';
import { useSessionStore } from '../stores/sessionStore';
import { authScreens, pickerScreens } from './screens/accountScreens';
import WorkspaceNavigator from './WorkspaceNavigator';

interface RootNavigatorProps {
  onReady: () => void;
}

/** Chooses among the three states: signed out, no workspace chosen, and an open workspace. */
export default function RootNavigator({ onReady }: RootNavigatorProps): ReactNode {
  const token = useSessionStore((state) => state.token);
  const userId = useSessionStore((state) => state.user?.id);
  const workspaceId = useSessionStore((state) => state.workspaceId);
  if (!token || !userId) {
    return <EntryNavigator key="signed-out" screens={authScreens} onReady={onReady} />;
  }
  if (!workspaceId) {
    return <EntryNavigator key={userId} screens={pickerScreens} onReady={onReady} />;
  }
  return (
    <WorkspaceNavigator
      key={workspaceId}
      identity={{ token, userId, workspaceId }}
      onReady={onReady}
    />
  );
}
