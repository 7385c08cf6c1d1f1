import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { colors } from '../../config/theme';

/** The spinner follows the user's pull alone, and not the refreshes that events cause. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surfaceRaised,
  };
}
