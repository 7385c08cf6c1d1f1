import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import { layout, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';

interface EmptyStateProps {
  /** A drawing of 232 × 152, such as `ListIllustration`. */
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps | false;
  secondaryAction?: ButtonProps | false;
}

export default function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      contentContainerStyle={[layout.center, styles.content]}
      keyboardShouldPersistTaps="handled"
    >
      {!isLargeText && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.xl },
  illustration: { marginBottom: spacing.xl },
  message: { maxWidth: 300 },
  actions: { gap: spacing.xs, minWidth: 232, marginTop: spacing.lg },
});
