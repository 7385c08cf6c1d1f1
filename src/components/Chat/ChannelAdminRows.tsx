import type { ReactNode } from 'react';

import type { ChannelResponse } from '../../api/generated';
import { useUpdateChannel } from '../../hooks/Chat/useChannelSettings';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import ConfirmDialog from '../Common/ConfirmDialog';
import ListRow from '../Common/ListRow';
import RowGroup from '../Common/RowGroup';

interface ChannelAdminRowsProps {
  channel: ChannelResponse;
}

export default function ChannelAdminRows({ channel }: ChannelAdminRowsProps): ReactNode {
  const navigation = useAppNavigation();
  const updateChannel = useUpdateChannel(channel.id);
  const privacyDialog = useDisclosure();
  const archiveDialog = useDisclosure();
  const { isPrivate, isArchived } = channel;
  const privacyLabel = isPrivate ? 'Make public' : 'Make private';

  return (
    <>
      <RowGroup title="Manage">
        <ListRow
          icon="pencil-outline"
          title="Edit name and topic"
          hasChevron
          onPress={() => navigation.navigate('ChannelForm', { channelId: channel.id })}
        />
        <ListRow
          icon={isPrivate ? 'pound' : 'lock-outline'}
          title={privacyLabel}
          onPress={privacyDialog.open}
        />
        {isArchived ? (
          <ListRow
            icon="archive-arrow-up-outline"
            title="Restore channel"
            onPress={() => updateChannel.mutate({ isArchived: false })}
          />
        ) : (
          <ListRow icon="archive-outline" title="Archive channel" onPress={archiveDialog.open} />
        )}
      </RowGroup>
      <ConfirmDialog
        isOpen={privacyDialog.isOpen}
        title={`Make #${channel.name} ${isPrivate ? 'public' : 'private'}?`}
        message={
          isPrivate
            ? 'Everyone in the workspace will see all its messages and files, including earlier ones.'
            : 'Only you will see it until you add members.'
        }
        confirmLabel={privacyLabel}
        onConfirm={() => updateChannel.mutate({ isPrivate: !isPrivate })}
        onClose={privacyDialog.close}
      />
      <ConfirmDialog
        isOpen={archiveDialog.isOpen}
        title={`Archive #${channel.name}?`}
        message="People can still read it, but nobody can write or start a huddle until you restore it."
        confirmLabel="Archive"
        onConfirm={() => updateChannel.mutate({ isArchived: true })}
        onClose={archiveDialog.close}
      />
    </>
  );
}
