import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../../../config/theme';

export const CHIP_HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };

export const reactionStyles = StyleSheet.create({
  // A touch target ends at its parent's edge, so the padding holds the chips' hit slop.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingVertical: spacing.sm,
    marginBottom: -6,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: sizes.minTouchTarget,
    minHeight: 28,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  ownChip: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
});
