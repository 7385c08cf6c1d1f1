import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

export const summaryStyles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
