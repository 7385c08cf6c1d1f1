import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

/** A row with buttons beside it, which a screen reader could not reach inside it. */
export const entryRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, minHeight: 64, paddingRight: 0 },
});
