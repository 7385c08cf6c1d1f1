import { render, screen } from '@testing-library/react-native';
import Animated, { getAnimatedStyle } from 'react-native-reanimated';

import ReactionChip from './ReactionChip';
import { motion } from '../../config/theme';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function readScaleAfter(elapsedMs) {
  jest.advanceTimersByTime(elapsedMs);
  const chip = screen.UNSAFE_getByType(Animated.View).findByType('View');
  return getAnimatedStyle(chip).transform[0].scale;
}

test('a new reaction grows and returns to its size', () => {
  render(<ReactionChip emoji="🎉" count={1} initialCount={0} />);

  expect(readScaleAfter(motion.durationMedium / 2)).toBeGreaterThan(1.1);
  expect(readScaleAfter(motion.durationMedium)).toBe(1);
});

test('a reaction that scrolls into view keeps its size', () => {
  render(<ReactionChip emoji="🎉" count={1} initialCount={1} />);

  expect(readScaleAfter(motion.durationMedium / 2)).toBe(1);
});
