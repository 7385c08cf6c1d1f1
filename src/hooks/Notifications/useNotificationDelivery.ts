import { useEffect } from 'react';

import { useOpenNotification } from './useInbox';
import { getNotification, type NotificationResponse } from '../../api/generated';
import { showToast } from '../../services/feedback';
import { useLaunchStore } from '../../stores/launchStore';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useEventStream } from '../Common/useEventStream';
import { useWorkspace } from '../Common/useSession';
import { useShowError } from '../Common/useShowError';

/** Shows a toast for a notification that arrives while the app is open. */
export function useNotificationToasts(): void {
  const navigation = useAppNavigation();
  const eventStream = useEventStream();
  const openNotification = useOpenNotification();
  useEffect(() => {
    const controller = new AbortController();

    function showNotification(notification: NotificationResponse): void {
      const { title, body, readAt, recordId, parentId } = notification;
      const visibleIds: unknown[] = Object.values(
        navigation.getState().routes.at(-1)?.params ?? {},
      );
      if (!readAt && !visibleIds.includes(parentId ?? recordId)) {
        showToast('info', title, {
          detail: body,
          onPress: () => controller.signal.aborted || openNotification(notification),
        });
      }
    }

    const removeListener = eventStream.addFrameListener((frame) => {
      const event =
        frame.type === 'events' &&
        frame.items.findLast(({ type }) => type === 'notification.created');
      if (event) {
        // The inbox has the notification even if this request fails.
        getNotification(event.recordId, { signal: controller.signal }).then(
          showNotification,
          () => undefined,
        );
      }
    });
    return () => {
      controller.abort();
      removeListener();
    };
  }, [eventStream, navigation, openNotification]);
}

/** Opens what a tapped push or digest link names, once its workspace is the open one. */
export function useTappedNotification(): void {
  const navigation = useAppNavigation();
  const workspaceId = useWorkspace().id;
  const target = useLaunchStore((state) => state.notification);
  const openNotification = useOpenNotification();
  const showError = useShowError();
  useEffect(() => {
    if (target?.workspaceId !== workspaceId) {
      return;
    }
    useLaunchStore.setState({ notification: null });
    if (target.notificationId) {
      getNotification(target.notificationId).then(openNotification, showError);
    } else {
      navigation.navigate('Inbox');
    }
  }, [navigation, openNotification, target, showError, workspaceId]);
}
