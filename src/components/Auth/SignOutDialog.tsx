import type { ReactNode } from 'react';

import { useSignOut } from '../../hooks/Auth/useSignOut';
import { formatCount } from '../../utils/text';
import ConfirmDialog from '../Common/ConfirmDialog';

interface SignOutDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export default function SignOutDialog(props: SignOutDialogProps): ReactNode {
  const { unsentCount, signOut } = useSignOut();
  const unsentItems = formatCount(
    unsentCount,
    'unsent message or change',
    'unsent messages or changes',
  );
  return (
    <ConfirmDialog
      {...props}
      title="Sign out of Crewlane?"
      message={
        unsentCount > 0
          ? `${unsentItems} on this phone will be deleted.`
          : 'Your workspaces will be here when you sign in again.'
      }
      confirmLabel="Sign out"
      isDestructive
      onConfirm={signOut}
    />
  );
}
