import { type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../config/theme';

const APPEARANCE_DELAY_MS = 150;
const HALF_PULSE_MS = 600;

interface SkeletonProps {
  /** `SkeletonBlock`s in the geometry of the loaded content. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function Skeleton({ children, style }: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(isMotionReduced ? 1 : 0);
  useEffect(() => {
    if (!isMotionReduced) {
      const fadeIn = withTiming(1, { duration: motion.durationFast });
      const pulse = withRepeat(withTiming(0.5, { duration: HALF_PULSE_MS }), -1, true);
      opacity.set(withDelay(APPEARANCE_DELAY_MS, withSequence(fadeIn, pulse)));
    }
  }, [isMotionReduced, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, overflow: 'hidden' } });
