import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';

import type { InviteResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useResendInvite, useRevokeInvite } from '../../hooks/Members/useInvites';
import { useInviteSharing } from '../../hooks/Members/useInviteSharing';
import { formatShortDate } from '../../utils/dates';
import { formatRoles } from '../../utils/roles';
import { joinDetails } from '../../utils/text';
import ActionSheet from '../Common/ActionSheet';
import Icon from '../Common/Icon';
import IconTile from '../Common/IconTile';
import ListRow from '../Common/ListRow';

interface PendingInviteRowProps {
  invite: InviteResponse;
}

export default function PendingInviteRow({ invite }: PendingInviteRowProps): ReactNode {
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const { copyCode, shareLink } = useInviteSharing(invite);
  const resendInvite = useResendInvite();
  const revokeInvite = useRevokeInvite();
  const isExpired = isPast(invite.expiresAt);
  return (
    <>
      <ListRow
        title={invite.email}
        subtitle={joinDetails(
          isExpired ? 'Expired' : `Expires ${formatShortDate(invite.expiresAt)}`,
          formatRoles(invite),
        )}
        leading={<IconTile icon="email-outline" color={isExpired ? 'warning' : 'accentText'} />}
        trailing={<Icon name="dots-vertical" />}
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={invite.email}
        actions={[
          !isExpired && {
            label: `Copy code ${invite.code}`,
            icon: 'content-copy',
            onPress: copyCode,
          },
          !isExpired && { label: 'Share link', icon: 'export-variant', onPress: shareLink },
          {
            label: 'Change roles',
            icon: 'account-edit-outline',
            onPress: () =>
              navigation.navigate('InviteMembers', {
                email: invite.email,
                dashboardRoles: invite.dashboardRoles,
              }),
          },
          {
            label: 'Resend invite',
            icon: 'email-sync-outline',
            onPress: () => resendInvite.mutate(invite.id),
          },
          {
            label: 'Revoke invite',
            icon: 'email-remove-outline',
            isDestructive: true,
            onPress: () => revokeInvite.mutate(invite.id),
          },
        ]}
      />
    </>
  );
}
