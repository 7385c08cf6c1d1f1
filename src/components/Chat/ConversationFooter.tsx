import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import MessageComposer from './MessageComposer';
import MessageEditor from './MessageEditor';
import type { ChannelResponse, MessageResponse } from '../../api/generated';
import { useIsBlocked } from '../../hooks/Chat/useBlocks';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useMember } from '../../hooks/Common/useMembers';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { getCounterpartId } from '../../utils/channels';
import ListRow from '../Common/ListRow';

interface ConversationFooterProps {
  channel: ChannelResponse;
  threadId: string | null;
  editedMessage: MessageResponse | null;
  onCloseEditor: () => void;
  onQueued: () => void;
}

/** The composer, the editor, or the reason why nobody can write here. */
export default function ConversationFooter({
  channel,
  threadId,
  editedMessage,
  onCloseEditor,
  onQueued,
}: ConversationFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const counterpartId = getCounterpartId(channel, useCurrentUser().id);
  const counterpart = useMember(counterpartId);
  const isBlocked = useIsBlocked(counterpartId);
  const openDetails = (): void => navigation.navigate('ChannelDetails', { channelId: channel.id });

  if (channel.isArchived) {
    return (
      <ListRow
        icon="archive-outline"
        title="This channel is archived"
        subtitle="An admin can restore it."
        hasChevron
        onPress={openDetails}
      />
    );
  }
  if (counterpart?.status === 'removed') {
    return (
      <ListRow
        icon="account-off-outline"
        title="This person has left"
        subtitle="You can still read your messages."
      />
    );
  }
  if (isBlocked) {
    return (
      <ListRow
        icon="cancel"
        title="You blocked this person"
        subtitle="Unblock them to write again."
        hasChevron
        onPress={openDetails}
      />
    );
  }
  return (
    <>
      {editedMessage && (
        <MessageEditor
          key={editedMessage.id}
          channel={channel}
          message={editedMessage}
          onClose={onCloseEditor}
        />
      )}
      {/* It stays mounted during an edit, so that it keeps its attached files. */}
      <View style={editedMessage && styles.hidden}>
        <MessageComposer channel={channel} threadId={threadId} onQueued={onQueued} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
