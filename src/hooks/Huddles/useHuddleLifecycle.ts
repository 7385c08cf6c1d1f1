import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useLiveHuddles } from './useLiveHuddles';
import { showToast } from '../../services/feedback';
import { selectActiveChannelId, useHuddleStore } from '../../stores/huddleStore';
import { useSessionStore } from '../../stores/sessionStore';
import { HuddleController } from '../../sync/huddles/HuddleController';
import { useEventStream } from '../Common/useEventStream';
import { useGetMemberName } from '../Common/useMembers';
import { useServices } from '../Common/useServices';
import { useWorkspace } from '../Common/useSession';

/** Keeps a controller for as long as the workspace is open. Closing it ends the call. */
export function useHuddleLifecycle(): HuddleController {
  const services = useServices();
  const eventStream = useEventStream();
  const queryClient = useQueryClient();
  const workspaceId = useWorkspace().id;
  const controller = useMemo(
    () => new HuddleController(services, eventStream, queryClient, workspaceId),
    [services, eventStream, queryClient, workspaceId],
  );
  const isJoined = useHuddleStore(({ status }) => status === 'joined');
  const huddles = useLiveHuddles();
  const getMemberName = useGetMemberName();

  useEffect(() => {
    const stopController = controller.start();
    return () => {
      if (selectActiveChannelId(useHuddleStore.getState())) {
        showToast('info', 'You’re no longer in the huddle.', {
          detail: describeClosure(workspaceId),
        });
      }
      stopController();
    };
  }, [controller, workspaceId]);

  useEffect(() => {
    if (isJoined && huddles) {
      controller.updateRoom(huddles, getMemberName);
    }
  }, [controller, isJoined, huddles, getMemberName]);

  return controller;
}

function describeClosure(workspaceId: string): string | undefined {
  const { user, workspaces } = useSessionStore.getState();
  if (!user) {
    return 'You’ve been signed out.';
  }
  return workspaces?.some(({ id }) => id === workspaceId)
    ? undefined
    : 'You no longer have access to its workspace.';
}
