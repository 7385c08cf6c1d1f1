import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import { layout, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';

// In less height, the illustration would push the action out of sight.
const MIN_HEIGHT_FOR_ILLUSTRATION = 360;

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
  const [height, setHeight] = useState(Infinity);
  return (
    <ScrollView
      contentContainerStyle={[layout.center, styles.content]}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {!isLargeText && height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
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
