import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';

interface FieldRowProps {
  /** The children's relative widths. They are equal by default. */
  weights?: readonly number[];
  children: ReactNode;
}

/** Fields or buttons side by side, or stacked when text is large. */
export default function FieldRow({ weights, children }: FieldRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stack : layout.fieldRow}>
      {Children.map(children, (child, index) => (
        <View style={!isLargeText && { flex: weights?.[index] ?? 1 }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
