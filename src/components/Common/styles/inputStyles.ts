import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing, typography } from '../../../config/theme';

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  // The padding shrinks by what the border grows, so the text does not move.
  emphasized: { borderWidth: 2, paddingHorizontal: spacing.md - 1, paddingVertical: 0 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.minTouchTarget,
    padding: 0,
    color: colors.textPrimary,
    fontSize: typography.body.fontSize,
  },
  multilineText: {
    minHeight: 96,
    maxHeight: 240,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  trailingButton: { marginLeft: -spacing.sm, marginRight: -10 },
});
