import type { SigningRequestResponse } from '../../api/generated';
import type { MenuAction } from '../Common/ConfirmingMenuButton';

/** Returns the menu action for a pending request whose link the user may manage, and else false. */
export function createWithdrawAction(
  signingRequest: SigningRequestResponse | null,
  onWithdraw: (signingRequestId: string) => void,
): MenuAction | false {
  if (!signingRequest?.signingUrl) {
    return false;
  }
  return {
    label: 'Withdraw request',
    icon: 'link-variant-off',
    confirmation: {
      title: 'Withdraw the signature request?',
      message: 'Its link stops working. You can send a new one.',
      confirmLabel: 'Withdraw',
    },
    onPress: () => onWithdraw(signingRequest.id),
  };
}
