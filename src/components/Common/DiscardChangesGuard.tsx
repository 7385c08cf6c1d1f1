import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import DiscardChangesDialog from './DiscardChangesDialog';

interface DiscardChangesGuardProps {
  hasUnsavedChanges: boolean;
  title?: string;
  message?: string;
}

/** Asks before the screen closes by any path: header button, back gesture or Android back. */
export default function DiscardChangesGuard({
  hasUnsavedChanges,
  title,
  message,
}: DiscardChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <DiscardChangesDialog
      isOpen={blockedAction !== null}
      title={title}
      message={message}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
