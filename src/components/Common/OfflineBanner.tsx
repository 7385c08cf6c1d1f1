import type { ReactNode } from 'react';

import Banner from './Banner';
import { useIsOffline } from '../../hooks/Common/useIsOffline';
import { useRetryConnection } from '../../hooks/Common/useRetryConnection';

interface OfflineBannerProps {
  message?: string;
}

export default function OfflineBanner({
  message = 'This will update when you reconnect.',
}: OfflineBannerProps): ReactNode {
  const isOffline = useIsOffline();
  const retryConnection = useRetryConnection();
  if (!isOffline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title="You’re offline"
      message={message}
      action={{
        label: 'Retry',
        accessibilityLabel: 'Retry connection',
        isLoading: retryConnection.isPending,
        onPress: retryConnection.mutate,
      }}
    />
  );
}
