import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { colors, radius } from '../../config/theme';

interface TagProps {
  label: string;
}

export default function Tag({ label }: TagProps): ReactNode {
  return (
    <View style={styles.tag}>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 22,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.sm,
  },
});
