import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../config/theme';

export const huddleStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surfaceSunken },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
});
