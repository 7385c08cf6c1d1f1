import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../../config/theme';

export const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 6,
    backgroundColor: colors.background,
  },
  titles: { gap: spacing.xs, marginVertical: spacing.sm },
  createCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg - 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.chartMuted,
    backgroundColor: colors.transparent,
  },
  createIcon: { width: 48, height: 48, borderRadius: radius.xl, backgroundColor: colors.surface },
});
