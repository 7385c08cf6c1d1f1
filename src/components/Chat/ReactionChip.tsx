import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { CHIP_HIT_SLOP, reactionStyles } from './styles/reactionStyles';
import { layout, motion } from '../../config/theme';
import AppText from '../Common/AppText';

const PEAK_SCALE = 1.15;
const HALF_PULSE = { duration: motion.durationMedium / 2 };

interface ReactionChipProps {
  emoji: string;
  count: number;
  /** The count when the message came on screen. Only a later change is animated. */
  initialCount: number;
  isOwn: boolean;
  isDisabled: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export default function ReactionChip({
  emoji,
  count,
  initialCount,
  isOwn,
  isDisabled,
  onPress,
  onLongPress,
}: ReactionChipProps): ReactNode {
  const previousCount = useRef(initialCount);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (count !== previousCount.current) {
      previousCount.current = count;
      // Reanimated skips this when the phone is set to reduce motion.
      scale.set(withSequence(withTiming(PEAK_SCALE, HALF_PULSE), withTiming(1, HALF_PULSE)));
    }
  }, [count, scale]);

  return (
    <Pressable
      role="button"
      aria-label={`${emoji} ${count}`}
      aria-selected={isOwn}
      disabled={isDisabled}
      hitSlop={CHIP_HIT_SLOP}
      delayLongPress={motion.longPressDelay}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => pressed && layout.pressed}
    >
      <Animated.View style={[reactionStyles.chip, isOwn && reactionStyles.ownChip, scaleStyle]}>
        <AppText variant="label">{emoji}</AppText>
        <AppText
          variant="caption"
          weight="semibold"
          color={isOwn ? 'textPrimary' : 'textSecondary'}
        >
          {count}
        </AppText>
      </Animated.View>
    </Pressable>
  );
}
