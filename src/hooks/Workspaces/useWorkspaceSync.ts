import { useEffect, useState } from 'react';

import { type WorkspaceIdentity, WorkspaceSync } from '../../sync/WorkspaceSync';
import { useServices } from '../Common/useServices';

/** Returns null until the workspace's stored cache is loaded. */
export function useWorkspaceSync({
  token,
  userId,
  workspaceId,
}: WorkspaceIdentity): WorkspaceSync | null {
  const services = useServices();
  const [startedSync, setStartedSync] = useState<WorkspaceSync | null>(null);
  useEffect(() => {
    const sync = new WorkspaceSync(services, { token, userId, workspaceId });
    void sync.start().then(() => setStartedSync(sync));
    return () => sync.stop();
  }, [services, token, userId, workspaceId]);
  return startedSync;
}
