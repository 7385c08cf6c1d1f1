import { type ReactNode, useState } from 'react';

import { createCommentBodyBodyMax } from '../../api/generated/requestSchemas';
import { type CommentData, useSaveComment } from '../../hooks/Board/useComments';
import { useAttachFile } from '../../hooks/Board/useTicketAttachments';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import type { TicketData } from '../../types/board';
import AppText from '../Common/AppText';
import Composer from '../Common/Composer';
import DiscardChangesGuard from '../Common/DiscardChangesGuard';
import FileSourceSheet from '../Common/FileSourceSheet';
import IconButton from '../Common/IconButton';

interface CommentComposerProps {
  ticket: TicketData;
  editedComment: CommentData | null;
  onEndEdit: () => void;
}

export default function CommentComposer({
  ticket,
  editedComment,
  onEndEdit,
}: CommentComposerProps): ReactNode {
  // Keyed by what is being written, so that an edit keeps the draft of a new comment.
  const [drafts, setDrafts] = useState<Record<string, string | undefined>>({});
  const draftKey = editedComment?.id ?? 'new';
  const text = drafts[draftKey] ?? editedComment?.body ?? '';
  const saveComment = useSaveComment(ticket, editedComment);
  const attachFile = useAttachFile(ticket);
  const fileSheet = useDisclosure();

  function setText(value: string | undefined): void {
    setDrafts((currentDrafts) => ({ ...currentDrafts, [draftKey]: value }));
  }

  function clearDraft(): void {
    setText(undefined);
    onEndEdit();
  }

  function handleSend(): void {
    if (!saveComment.isPending) {
      saveComment.mutate(text.trim(), { onSuccess: clearDraft });
    }
  }

  return (
    <>
      <Composer
        placeholder={editedComment ? 'Edit your comment' : 'Add a comment'}
        sendLabel={editedComment ? 'Save comment' : 'Send comment'}
        value={text}
        maxLength={createCommentBodyBodyMax}
        onChangeText={setText}
        onSend={handleSend}
        leadingButton={
          editedComment ? (
            <IconButton
              icon="close"
              label="Cancel editing"
              fill="surfaceRaised"
              onPress={clearDraft}
            />
          ) : (
            <IconButton
              icon="paperclip"
              label="Attach a file"
              size={22}
              fill="surfaceRaised"
              onPress={fileSheet.open}
            />
          )
        }
      >
        {editedComment && (
          <AppText variant="caption" color="accentText">
            Editing your comment
          </AppText>
        )}
      </Composer>
      <FileSourceSheet
        isOpen={fileSheet.isOpen}
        onClose={fileSheet.close}
        title="Attach to this ticket"
        onPick={(files) => files.forEach((file) => attachFile.mutate(file))}
      />
      <DiscardChangesGuard
        hasUnsavedChanges={Object.values(drafts).some((draft) => draft?.trim())}
        title="Discard your comment?"
        message="It hasn’t been sent."
      />
    </>
  );
}
