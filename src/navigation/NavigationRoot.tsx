import { NavigationContainer } from '@react-navigation/native';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import ReauthenticationSheet from '../components/Auth/ReauthenticationSheet';
import OverlayHost from '../components/Common/OverlayHost';
import InviteLinkDialog from '../components/Workspaces/InviteLinkDialog';
import { navigationTheme } from '../config/libraryThemes';
import { useSessionStore } from '../stores/sessionStore';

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
  const isSignedIn = useSessionStore((state) => state.token !== null);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={navigationTheme} onReady={onReady}>
        <OverlayHost>
          {children}
          {isSignedIn && <InviteLinkDialog />}
          <ReauthenticationSheet />
        </OverlayHost>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
