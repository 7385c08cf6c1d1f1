import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { layout, spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/Common/usePullToRefresh';

interface ScrollContentProps {
  children: ReactNode;
  /** False for content with full-width rows and section headers. */
  isPadded?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export default function ScrollContent({
  children,
  isPadded = true,
  onRefresh,
}: ScrollContentProps): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isPadded && layout.screenContent]}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.lg } });
