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
      // A removal or a sign-out has its own notice, which this one must not replace.
      if (selectActiveChannelId(useHuddleStore.getState()) && hasWorkspaceAccess(workspaceId)) {
        showToast('info', 'You left the huddle.');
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

function hasWorkspaceAccess(workspaceId: string): boolean {
  return useSessionStore.getState().workspaces?.some(({ id }) => id === workspaceId) ?? false;
}
