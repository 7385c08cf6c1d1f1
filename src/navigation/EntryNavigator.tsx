import { type ReactNode, useEffect, useState } from 'react';

import NavigationRoot from './NavigationRoot';
import ScreenStack, { type ScreenStackProps } from './ScreenStack';
import { createQueryClient, retryFailedQueriesOnReconnect } from '../sync/queryClient';

interface EntryNavigatorProps extends ScreenStackProps {
  onReady: () => void;
}

/** The screens outside a workspace. Their query cache is not stored. */
export default function EntryNavigator({ screens, onReady }: EntryNavigatorProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => retryFailedQueriesOnReconnect(queryClient), [queryClient]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <NavigationRoot queryClient={queryClient} onReady={onReady}>
      <ScreenStack screens={screens} />
    </NavigationRoot>
  );
}
