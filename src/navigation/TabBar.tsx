import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import ChatTabBadge from '../components/Chat/ChatTabBadge';
import AppText from '../components/Common/AppText';
import Icon from '../components/Common/Icon';
import { colors, layout, MAX_BAR_FONT_SCALE, radius, spacing } from '../config/theme';
import type { TabRoutes } from '../types/routes';

const TAB_ICONS = {
  Chat: 'message-text',
  Board: 'view-column',
  Meetings: 'calendar-blank',
  Sales: 'tag',
  More: 'view-grid',
} as const;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  function handlePress({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabRoutes];
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={({ pressed }) => [styles.tab, pressed && layout.pressed]}
          >
            <View style={[layout.center, styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'accent' : 'textMuted'}
              />
              <View style={styles.badge}>{route.name === 'Chat' && <ChatTabBadge />}</View>
            </View>
            <AppText
              variant="micro"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'textPrimary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {route.name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 7, paddingBottom: spacing.xs },
  indicator: { width: 52, height: 30, borderRadius: radius.lg, backgroundColor: colors.background },
  selectedIndicator: { backgroundColor: colors.accentSubtle },
  badge: { position: 'absolute', top: -5, right: 0 },
});
