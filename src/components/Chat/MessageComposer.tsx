import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import MentionComposer from './MentionComposer';
import PickedFileList from './PickedFileList';
import TypingIndicator from './TypingIndicator';
import type { ChannelResponse } from '../../api/generated';
import { useGetChannelLabel } from '../../hooks/Chat/useChannels';
import { useMessageComposer } from '../../hooks/Chat/useMessageComposer';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import DiscardChangesGuard from '../Common/DiscardChangesGuard';
import FileSourceSheet from '../Common/FileSourceSheet';
import IconButton from '../Common/IconButton';

// A longer placeholder would wrap and make the empty input two lines high.
const MAX_PLACEHOLDER_LABEL_LENGTH = 12;
const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 375;

interface MessageComposerProps {
  channel: ChannelResponse;
  threadId: string | null;
  onQueued: () => void;
}

export default function MessageComposer({
  channel,
  threadId,
  onQueued,
}: MessageComposerProps): ReactNode {
  const conversation = { channelId: channel.id, threadId };
  const composer = useMessageComposer(conversation, onQueued);
  const label = useGetChannelLabel()(channel);
  const fileSheet = useDisclosure();
  const hasFiles = composer.files.length > 0;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LONG_PLACEHOLDER;
  const threadPlaceholder = isNarrow ? 'Reply' : 'Reply in thread';
  const channelPlaceholder =
    isNarrow || label.length > MAX_PLACEHOLDER_LABEL_LENGTH ? 'Message' : `Message ${label}`;

  return (
    <>
      <TypingIndicator conversation={conversation} />
      <MentionComposer
        channel={channel}
        placeholder={threadId ? threadPlaceholder : channelPlaceholder}
        draft={composer.draft}
        allowsEmptyText={hasFiles}
        leadingButton={
          <IconButton
            icon="plus"
            label="Attach a file"
            color="textPrimary"
            fill="surfaceRaised"
            onPress={fileSheet.open}
          />
        }
        onChangeDraft={composer.changeDraft}
        onSend={composer.sendMessage}
      >
        {hasFiles && <PickedFileList files={composer.files} onRemove={composer.removeFile} />}
      </MentionComposer>
      <FileSourceSheet
        isOpen={fileSheet.isOpen}
        onClose={fileSheet.close}
        onPick={composer.addFiles}
      />
      <DiscardChangesGuard
        hasUnsavedChanges={hasFiles}
        title="Discard the attached files?"
        message="They haven’t been sent. Your text is kept as a draft."
      />
    </>
  );
}
