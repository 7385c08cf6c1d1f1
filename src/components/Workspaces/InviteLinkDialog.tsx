import type { ReactNode } from 'react';

import { useAcceptInviteLink } from '../../hooks/Workspaces/useWorkspaceForms';
import { useLaunchStore } from '../../stores/launchStore';
import ConfirmDialog from '../Common/ConfirmDialog';

export default function InviteLinkDialog(): ReactNode {
  const code = useLaunchStore((state) => state.inviteCode);
  const acceptInvite = useAcceptInviteLink();
  return (
    <ConfirmDialog
      isOpen={code !== null}
      title="Accept this invite?"
      message={`You’ll join the workspace that sent you the code ${code}.`}
      cancelLabel="Not now"
      confirmLabel="Join"
      onConfirm={() => code && acceptInvite.mutate({ code })}
      onClose={() => useLaunchStore.setState({ inviteCode: null })}
    />
  );
}
