import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../../config/theme';
import { BOARD_PADDING, CARD_WIDTH, COLUMN_GAP, COLUMN_WIDTH } from '../../../utils/kanbanGeometry';

export const kanbanStyles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingHorizontal: BOARD_PADDING,
    paddingBottom: spacing.sm,
  },
  column: {
    width: COLUMN_WIDTH,
    borderWidth: 1,
    borderColor: colors.surfaceLow,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceLow,
    overflow: 'hidden',
  },
  card: {
    width: CARD_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
});
