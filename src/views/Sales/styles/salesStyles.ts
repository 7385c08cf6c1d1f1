import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

export const salesStyles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
