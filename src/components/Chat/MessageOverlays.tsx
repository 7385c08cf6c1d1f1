import type { ReactNode } from 'react';

import MessageActionSheet from './MessageActionSheet';
import ReactionListSheet from './ReactionListSheet';
import type { MessageResponse } from '../../api/generated';
import type { MessageInteraction } from '../../hooks/Chat/useMessageHandlers';
import { useDeleteMessage } from '../../hooks/Chat/useMessageMutations';
import ConfirmDialog from '../Common/ConfirmDialog';
import EmojiPicker from '../Common/EmojiPicker';
import ImageViewer from '../Common/ImageViewer';

interface MessageOverlaysProps extends MessageInteraction {
  isReadOnly: boolean;
  isInThread: boolean;
  onEdit: (message: MessageResponse) => void;
}

/** The sheets that a conversation's rows share. */
export default function MessageOverlays({
  overlay,
  setOverlay,
  handlers,
  isReadOnly,
  isInThread,
  onEdit,
}: MessageOverlaysProps): ReactNode {
  const deleteMessage = useDeleteMessage();
  const handleClose = (): void => setOverlay(null);

  switch (overlay?.type) {
    case 'actions':
      return (
        <MessageActionSheet
          message={overlay.message}
          isReadOnly={isReadOnly}
          isInThread={isInThread}
          handlers={handlers}
          onEdit={() => onEdit(overlay.message)}
          onDelete={() => setOverlay({ type: 'delete', message: overlay.message })}
          onClose={handleClose}
        />
      );
    case 'emoji':
      return (
        <EmojiPicker
          isOpen
          onSelect={(emoji) => handlers.toggleReaction(overlay.message, emoji)}
          onClose={handleClose}
        />
      );
    case 'reactions':
      return <ReactionListSheet reactions={overlay.message.reactions} onClose={handleClose} />;
    case 'delete':
      return (
        <ConfirmDialog
          isOpen
          title="Delete this message?"
          message="Its text and files are removed for everyone. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteMessage.mutate(overlay.message.id)}
          onClose={handleClose}
        />
      );
    case 'image':
      return <ImageViewer file={overlay.file} onClose={handleClose} />;
    default:
      return null;
  }
}
