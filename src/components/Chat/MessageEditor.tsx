import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import MentionComposer from './MentionComposer';
import type { ChannelResponse, MessageResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useEditMessage } from '../../hooks/Chat/useMessageMutations';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { decodeMentions } from '../../utils/mentions';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import DiscardChangesGuard from '../Common/DiscardChangesGuard';
import Icon from '../Common/Icon';

interface MessageEditorProps {
  channel: ChannelResponse;
  message: MessageResponse;
  onClose: () => void;
}

export default function MessageEditor({
  channel,
  message,
  onClose,
}: MessageEditorProps): ReactNode {
  const originalDraft = decodeMentions(message.body, useGetMemberName());
  const [draft, setDraft] = useState(originalDraft);
  const editMessage = useEditMessage(message.id);

  return (
    <MentionComposer
      channel={channel}
      placeholder="Edit message"
      sendLabel="Save"
      sendIcon="check-bold"
      autoFocus
      allowsEmptyText={message.attachments.length > 0 || message.cardId !== null}
      draft={draft}
      onChangeDraft={setDraft}
      onSend={(body) => editMessage.mutate(body, { onSuccess: onClose })}
    >
      <View style={layout.row}>
        <Icon name="pencil-outline" size={16} color="accentText" />
        <AppText variant="label" weight="medium" color="textSecondary" style={layout.fill}>
          {editMessage.isPending ? 'Saving…' : 'Editing message'}
        </AppText>
        <Button label="Cancel" variant="text" isCompact onPress={onClose} />
      </View>
      <DiscardChangesGuard hasUnsavedChanges={draft.text !== originalDraft.text} />
    </MentionComposer>
  );
}
