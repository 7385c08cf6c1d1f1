import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import Overlay from './Overlay';
import { colors, layout, motion, radius, spacing } from '../../config/theme';

export interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Fills the screen's height, as a searchable list needs. */
  isTall?: boolean;
  children?: ReactNode;
}

export default function BottomSheet({
  isOpen,
  onClose,
  title,
  isTall,
  children,
}: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (!isOpen) {
    return null;
  }
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  const insetStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };
  return (
    <Overlay position="flex-end" scrim="scrimSheet" onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={SlideInDown.duration(motion.durationSlow)}
        style={[styles.sheet, insetStyle, isTall && layout.fill]}
      >
        <GestureDetector gesture={swipeDown}>
          <View style={styles.header}>
            <View style={styles.handle} />
            {Boolean(title) && (
              <AppText role="heading" variant="headline" numberOfLines={2}>
                {title}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.chartMuted,
  },
});
