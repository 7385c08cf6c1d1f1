import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';

export const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
