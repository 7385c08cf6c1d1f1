import { NavigationContainer } from '@react-navigation/native';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import OverlayHost from '../components/Common/OverlayHost';
import { navigationTheme } from '../config/libraryThemes';

interface NavigationRootProps {
  queryClient: QueryClient;
  onReady: () => void;
  children: ReactNode;
}

export default function NavigationRoot({
  queryClient,
  onReady,
  children,
}: NavigationRootProps): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={navigationTheme} onReady={onReady}>
        <OverlayHost>{children}</OverlayHost>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
