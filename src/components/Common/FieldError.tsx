import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { layout } from '../../config/theme';

interface FieldErrorProps {
  message: string | undefined;
}

export default function FieldError({ message }: FieldErrorProps): ReactNode {
  if (!message) {
    return null;
  }
  // The lighter coral keeps a contrast of 4.5 on every fill that a form uses.
  return (
    <View aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color="dangerOnRaised" />
      <AppText variant="label" color="dangerOnRaised" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ error: { flexDirection: 'row', gap: 6 } });
