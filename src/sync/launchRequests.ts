import { registerPushToken } from '../api/generated';
import type { PushService } from '../services/push';
import type { Services } from '../services/services';
import { addReconnectListener } from '../stores/connectionStore';
import { type NotificationTarget, useLaunchStore } from '../stores/launchStore';
import { openWorkspace, useSessionStore } from '../stores/sessionStore';

const INVITE_LINK_PATTERN = /\/invite\/(\w{8})$/;
const INBOX_LINK_PATTERN = /\/inbox\/([\w-]+)$/;

/** Returns a function that stops listening. */
export function listenForAppLinks({ appLinks }: Services): () => void {
  const unsubscribe = useSessionStore.subscribe(openRequestedWorkspace);
  const removeListener = appLinks.addListener((url) => {
    const inviteCode = INVITE_LINK_PATTERN.exec(url)?.[1];
    const workspaceId = INBOX_LINK_PATTERN.exec(url)?.[1];
    if (inviteCode) {
      useLaunchStore.setState({ inviteCode });
    } else if (workspaceId) {
      openNotificationTarget({ workspaceId });
    }
  });
  return () => {
    unsubscribe();
    removeListener();
  };
}

/** Registers the device for each session, and acts on taps. Returns a function that stops both. */
export function connectPush(push: PushService): () => void {
  let registeredSessionToken: string | null = null;

  async function registerDevice(): Promise<void> {
    const sessionToken = useSessionStore.getState().token;
    if (!sessionToken || sessionToken === registeredSessionToken) {
      return;
    }
    registeredSessionToken = sessionToken;
    try {
      const token = await push.registerToken();
      if (token) {
        await registerPushToken({ token });
      }
    } catch {
      // The next reconnection tries again.
      registeredSessionToken = null;
    }
  }

  void registerDevice();
  const stopFunctions = [
    useSessionStore.subscribe(registerDevice),
    addReconnectListener(registerDevice),
    push.addNotificationListener(openNotificationTarget),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

function openNotificationTarget(notification: NotificationTarget): void {
  useLaunchStore.setState({ notification });
  openRequestedWorkspace();
}

/** A request that precedes the sign-in stays pending until the workspace list has loaded. */
function openRequestedWorkspace(): void {
  const { notification } = useLaunchStore.getState();
  const { workspaces, workspaceId } = useSessionStore.getState();
  if (!notification || !workspaces || notification.workspaceId === workspaceId) {
    return;
  }
  const workspace = workspaces.find(({ id }) => id === notification.workspaceId);
  if (workspace) {
    openWorkspace(workspace);
  } else {
    useLaunchStore.setState({ notification: null });
  }
}
