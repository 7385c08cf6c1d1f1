import type { ReactNode } from 'react';

import EmptyState from './EmptyState';
import ListIllustration from './ListIllustration';
import NoPermissionState from './NoPermissionState';
import { getErrorMessage, hasErrorCode, isAccessError } from '../../api/errors';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  if (hasErrorCode(error, 'permission_denied')) {
    return <NoPermissionState />;
  }
  if (isAccessError(error)) {
    return (
      <EmptyState
        illustration={<ListIllustration icon="eye-off-outline" tone="warning" />}
        title="No longer available"
        message={getErrorMessage(error)}
      />
    );
  }
  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyState
        illustration={<ListIllustration icon="cloud-off-outline" tone="warning" />}
        title="Waiting for a connection"
        message="This isn’t saved on your phone yet. It will load when you reconnect."
      />
    );
  }
  return (
    <EmptyState
      illustration={<ListIllustration icon="alert-circle-outline" tone="warning" />}
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={{ label: 'Try again', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
