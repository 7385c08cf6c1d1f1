import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import AppText from './AppText';
import Icon from './Icon';
import { type ColorName, colors, layout, radius, sizes, spacing } from '../../config/theme';
import type { IconName } from '../../types/icons';

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast(params, 'check-circle', 'success'),
  info: (params) => renderToast(params, 'information', 'accentText'),
  error: (params) => renderToast(params, 'alert-circle', 'dangerOnRaised'),
};

export default function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      // Below the header, so that a toast never covers the back button.
      topOffset={top + sizes.header + spacing.sm}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}

function renderToast(
  { text1, text2, isVisible, onPress }: ToastConfigParams<unknown>,
  icon: IconName,
  color: ColorName,
): ReactNode {
  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={onPress}
      style={styles.toast}
    >
      <Icon name={icon} color={color} />
      <View style={layout.fill}>
        <AppText variant="bodyMedium" numberOfLines={4}>
          {text1}
        </AppText>
        {Boolean(text2) && (
          <AppText variant="label" color="textSecondary" numberOfLines={2}>
            {text2}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
});
