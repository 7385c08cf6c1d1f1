import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

export default function PendingLabel(): ReactNode {
  return (
    <View style={styles.label}>
      <Icon name="clock-outline" size={14} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        Pending
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
