import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import MessageComposer from './MessageComposer';
import MessageEditor from './MessageEditor';
import type { ChannelResponse, MessageResponse } from '../../api/generated';
import { useReadOnlyReason } from '../../hooks/Chat/useReadOnlyReason';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import ListRow from '../Common/ListRow';

const READ_ONLY_NOTICES = {
  archived: {
    icon: 'archive-outline',
    title: 'This channel is archived',
    subtitle: 'An admin can restore it.',
  },
  counterpartRemoved: {
    icon: 'account-off-outline',
    title: 'This person has left',
    subtitle: 'You can still read your messages.',
  },
  counterpartBlocked: {
    icon: 'cancel',
    title: 'You blocked this person',
    subtitle: 'Unblock them to write again.',
  },
} as const;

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
  const readOnlyReason = useReadOnlyReason(channel);
  if (readOnlyReason) {
    return (
      <ListRow
        {...READ_ONLY_NOTICES[readOnlyReason]}
        hasChevron
        onPress={() => navigation.navigate('ChannelDetails', { channelId: channel.id })}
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
