import { DrawerActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Avatar from './Avatar';
import HeaderBar from './HeaderBar';
import Icon from './Icon';
import IconButton from './IconButton';
import { layout, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useCurrentUser, useWorkspace } from '../../hooks/Common/useSession';
import { useUnreadNotificationCount } from '../../hooks/Notifications/useInbox';

interface TabHeaderProps {
  title: string;
  /** Makes the title a picker, such as the board's project picker. */
  onTitlePress?: () => void;
  /** The tab's own action. */
  children?: ReactNode;
}

export default function TabHeader({ title, onTitlePress, children }: TabHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const workspace = useWorkspace();
  const unreadCount = useUnreadNotificationCount(workspace.id);
  return (
    <HeaderBar>
      <Pressable
        role={onTitlePress ? 'button' : 'heading'}
        aria-label={`${title}, ${workspace.name}`}
        onPress={onTitlePress}
        style={({ pressed }) => [styles.titles, pressed && onTitlePress && layout.pressed]}
      >
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {workspace.name}
        </AppText>
        <View style={styles.titleRow}>
          <AppText
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            style={layout.shrink}
          >
            {title}
          </AppText>
          {onTitlePress && <Icon name="chevron-down" />}
        </View>
      </Pressable>
      {children}
      <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
      />
      <Pressable
        role="button"
        aria-label="Account menu"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        style={({ pressed }) => [layout.center, styles.avatarButton, pressed && layout.pressed]}
      >
        <Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} size={32} />
      </Pressable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  avatarButton: { width: sizes.minTouchTarget, height: sizes.minTouchTarget, marginRight: 6 },
});
