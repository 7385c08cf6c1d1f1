import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { type ColorName, colors, radius, spacing } from '../../config/theme';

const VARIANTS = {
  neutral: { fill: 'surfaceRaised', text: 'textSecondary' },
  accent: { fill: 'accentSubtle', text: 'accentText' },
  success: { fill: 'successSubtle', text: 'success' },
  warning: { fill: 'warning', text: 'textInverse' },
  danger: { fill: 'danger', text: 'textInverse' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export interface StatusBadgeProps {
  label: string;
  variant: keyof typeof VARIANTS;
}

export default function StatusBadge({ label, variant }: StatusBadgeProps): ReactNode {
  const { fill, text } = VARIANTS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {variant === 'success' && <Icon name="check-bold" size={12} color={text} />}
      <AppText
        variant="caption"
        weight={text === 'textInverse' ? 'semibold' : 'medium'}
        color={text}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    paddingHorizontal: 7,
    borderRadius: radius.sm,
  },
});
