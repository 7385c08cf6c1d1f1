import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import { layout, spacing } from '../../config/theme';

interface SectionErrorProps {
  message: string;
  onRetry: () => unknown;
}

/** A failed load in one section of a screen whose other content stays usable. */
export default function SectionError({ message, onRetry }: SectionErrorProps): ReactNode {
  return (
    <View style={[layout.center, styles.section]}>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <Button label="Try again" icon="refresh" variant="text" onPress={() => onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
