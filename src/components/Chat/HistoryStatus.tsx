import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, sizes } from '../../config/theme';
import type { HistoryQuery } from '../../hooks/Chat/useMessages';
import SectionError from '../Common/SectionError';

interface HistoryStatusProps {
  history: HistoryQuery;
  isThread: boolean;
}

/** Stands in for a history that has not loaded, under a thread's first message or unsent ones. */
export default function HistoryStatus({ history, isThread }: HistoryStatusProps): ReactNode {
  if (history.data) {
    return null;
  }
  return history.error ? (
    <SectionError
      message={isThread ? 'The replies didn’t load.' : 'Earlier messages didn’t load.'}
      onRetry={history.refetch}
    />
  ) : (
    <ActivityIndicator
      role="progressbar"
      aria-label="Loading"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { minHeight: sizes.control } });
