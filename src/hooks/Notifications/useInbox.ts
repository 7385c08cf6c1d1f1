import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type NotificationResponse,
} from '../../api/generated';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useOpenRecord } from '../Common/useOpenRecord';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';

// Only the open workspace sends events, so the counts of the others are polled.
const COUNT_REFRESH_INTERVAL_MS = 60_000;

const meta = {
  refreshOn: ['notification.created', 'notification.changed', 'member.changed'],
} as const;

export function useNotifications(): PagedQuery<NotificationResponse> {
  return usePagedQuery({
    queryKey: ['notifications'],
    fetchPage: (cursor, options) => listNotifications({ cursor }, options),
    meta,
  });
}

export function useUnreadNotificationCount(workspaceId: string): number {
  const { data } = useQuery({
    queryKey: ['unreadNotificationCounts'],
    queryFn: ({ signal }) => countUnreadNotifications({ signal }),
    refetchInterval: COUNT_REFRESH_INTERVAL_MS,
    meta,
  });
  return data?.countsByWorkspaceId[workspaceId] ?? 0;
}

export function useMarkAllRead(): ApiMutation {
  return useApiMutation({
    mutationFn: () => markAllNotificationsRead(),
    changes: ['notification.changed'],
  });
}

export function useOpenNotification(): (notification: NotificationResponse) => void {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  // Offline, the record still opens from the cache, and the notification stays unread.
  const { mutate: markRead } = useApiMutation({
    mutationFn: markNotificationRead,
    changes: ['notification.changed'],
    onError: () => undefined,
  });
  return useCallback(
    (notification) => {
      if (notification.kind === 'message_reported') {
        navigation.navigate('MessageReports');
      } else {
        openRecord(notification);
      }
      if (!notification.readAt) {
        markRead(notification.id);
      }
    },
    [markRead, navigation, openRecord],
  );
}
