import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, layout, sizes, spacing } from '../../config/theme';
import type { HistoryQuery } from '../../hooks/Chat/useMessages';
import AppText from '../Common/AppText';
import Button from '../Common/Button';

interface HistoryStatusProps {
  history: HistoryQuery;
  isThread: boolean;
}

/** Stands in for a history that has not loaded, under a thread's first message or unsent ones. */
export default function HistoryStatus({ history, isThread }: HistoryStatusProps): ReactNode {
  if (history.data) {
    return null;
  }
  return (
    <View style={[layout.center, styles.status]}>
      {history.error ? (
        <>
          <AppText color="textSecondary" align="center">
            {isThread ? 'The replies didn’t load.' : 'Earlier messages didn’t load.'}
          </AppText>
          <Button label="Try again" icon="refresh" variant="text" onPress={history.refetch} />
        </>
      ) : (
        <ActivityIndicator role="progressbar" aria-label="Loading" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: sizes.control, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
