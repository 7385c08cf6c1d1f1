import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import Icon from './Icon';
import { colors, layout, MAX_BAR_FONT_SCALE, radius, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import type { IconName } from '../../types/icons';

interface BannerProps {
  tone: 'success' | 'warning';
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel' | 'isLoading'>;
  /** A rounded box inside the content instead of a full-width strip. */
  isInset?: boolean;
}

export default function Banner({
  tone,
  icon,
  title,
  message,
  action,
  isInset,
}: BannerProps): ReactNode {
  const isActionBelow = useIsLargeText() && isInset;
  const maxFontScale = isInset ? undefined : MAX_BAR_FONT_SCALE;
  const button = action && (
    <Button
      {...action}
      variant={tone === 'success' ? 'success' : 'warningText'}
      isCompact
      maxFontScale={maxFontScale}
    />
  );
  return (
    <View aria-live="polite" style={[styles.banner, styles[tone], isInset && styles.inset]}>
      <Icon name={icon} color={tone} />
      <View style={layout.fill}>
        <AppText variant="label" weight="semibold" maxFontSizeMultiplier={maxFontScale}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
            {message}
          </AppText>
        )}
        {isActionBelow && <View style={styles.actionBelow}>{button}</View>}
      </View>
      {!isActionBelow && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  success: { borderColor: colors.successSubtle, backgroundColor: colors.successSubtle },
  warning: {
    paddingRight: spacing.sm,
    borderColor: colors.warning,
    backgroundColor: colors.surfaceLow,
  },
  actionBelow: { alignItems: 'flex-end', marginTop: spacing.xs },
  inset: { borderWidth: 1, borderRadius: radius.lg },
});
