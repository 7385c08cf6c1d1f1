import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../../config/theme';

export const messageStyles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  firstRowOfGroup: { paddingTop: 14 },
  /** A file, record or huddle inside a message. */
  card: {
    minHeight: 60,
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
  cardRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
