import type { ReactNode } from 'react';

import { useAddChannelMember } from '../../hooks/Chat/useChannelSettings';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import Banner from '../Common/Banner';
import MemberPickerSheet from '../Common/MemberPickerSheet';

interface MissingAdminNoticeProps {
  channelId: string;
}

/** For a private channel whose last admin was removed or demoted. */
export default function MissingAdminNotice({ channelId }: MissingAdminNoticeProps): ReactNode {
  const addMember = useAddChannelMember(channelId);
  const picker = useDisclosure();
  return (
    <>
      <Banner
        isInset
        tone="warning"
        icon="shield-account-outline"
        title="This channel has no admin"
        message="Add one to manage it. They’ll see its earlier messages."
        action={{
          label: 'Add',
          accessibilityLabel: 'Add an admin',
          isLoading: addMember.isPending,
          onPress: picker.open,
        }}
      />
      <MemberPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title="Add an admin"
        userId={null}
        isEligible={({ isAdmin }) => isAdmin}
        onChange={(userId) => userId && addMember.mutate(userId)}
      />
    </>
  );
}
