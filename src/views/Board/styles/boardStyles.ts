import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

export const boardStyles = StyleSheet.create({
  // Leaves the height of the filter bar.
  skeleton: { flex: 1, paddingTop: 56 },
  selector: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
