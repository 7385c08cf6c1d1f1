import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import CountBadge from './CountBadge';
import Icon from './Icon';
import { type ColorName, colors, layout, radius, sizes } from '../../config/theme';
import type { IconName } from '../../types/icons';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  size = 24,
  color = 'textSecondary',
  fill = 'transparent',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        layout.center,
        styles.button,
        { backgroundColor: colors[fill] },
        pressed && layout.pressed,
      ]}
    >
      <Icon name={icon} size={size} color={isDisabled ? 'chartMuted' : color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} isAccent isOverlay />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.minTouchTarget, height: sizes.minTouchTarget, borderRadius: radius.md },
  badge: { position: 'absolute', top: 1, right: 0 },
});
