import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import { colors } from '../../config/theme';

export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        illustration={<ListIllustration icon="alert-circle-outline" tone="warning" />}
        title="Something went wrong"
        message="Your work and your unsent messages are safe."
        action={{ label: 'Reload Crewlane', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
