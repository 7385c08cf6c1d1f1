import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { layout } from '../../config/theme';
import { useOverlayStore } from '../../stores/overlayStore';

interface OverlayHostProps {
  children: ReactNode;
}

/** Shows sheets and dialogs above `children`, which screen readers skip meanwhile. */
export default function OverlayHost({ children }: OverlayHostProps): ReactNode {
  const isCovered = useOverlayStore(({ openCount }) => openCount > 0);
  return (
    <Portal.Host>
      <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}
