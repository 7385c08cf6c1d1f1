import type { ReactNode } from 'react';

import EmptyState from '../../components/Common/EmptyState';
import IconButton from '../../components/Common/IconButton';
import ListIllustration from '../../components/Common/ListIllustration';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import NotificationRow from '../../components/Notifications/NotificationRow';
import { useWorkspace } from '../../hooks/Common/useSession';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from '../../hooks/Notifications/useInbox';
import type { ScreenProps } from '../../types/routes';

export default function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadNotificationCount(useWorkspace().id);
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  return (
    <Screen
      header={
        <StackHeader title="Inbox" subtitle={unreadCount > 0 && `${unreadCount} unread`}>
          {unreadCount > 0 && (
            <IconButton icon="check-all" label="Mark all as read" onPress={markAllRead.mutate} />
          )}
          <IconButton
            icon="cog-outline"
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </StackHeader>
      }
    >
      <QueryList
        query={notificationsQuery}
        rows={notificationsQuery.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={openNotification} />
        )}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="bell-check-outline" />}
            title="You’re all caught up"
            message="Mentions, assigned tickets, meeting invitations and sales updates will show here."
          />
        }
      />
    </Screen>
  );
}
