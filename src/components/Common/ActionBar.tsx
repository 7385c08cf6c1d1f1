import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';

interface ActionBarProps {
  /** Buttons, which share the width equally, or are stacked when text is large. */
  children: ReactNode;
  /** Shown above the buttons, such as a document's totals. */
  summary?: ReactNode;
}

export default function ActionBar({ children, summary }: ActionBarProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.bar}>
      {summary}
      {isLargeText ? (
        <View style={layout.stack}>{children}</View>
      ) : (
        <View style={layout.row}>
          {Children.map(children, (child) => child && <View style={layout.fill}>{child}</View>)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
