import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ButtonGroup from './ButtonGroup';
import { colors, spacing } from '../../config/theme';

interface ActionBarProps {
  /** Buttons. */
  children: ReactNode;
  /** Shown above the buttons, such as a document's totals. */
  summary?: ReactNode;
}

export default function ActionBar({ children, summary }: ActionBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {summary}
      <ButtonGroup>{children}</ButtonGroup>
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
