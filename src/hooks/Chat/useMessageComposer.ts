import { useRef, useState } from 'react';

import { useDraft } from './useDraft';
import { useSendTyping } from './useTyping';
import { createMessageBodyAttachmentIdsMax } from '../../api/generated/requestSchemas';
import { checkFileSize } from '../../api/transfers';
import { showToast } from '../../services/feedback';
import { enqueueMessage } from '../../sync/chat/enqueueMessage';
import type { ConversationKey, Draft } from '../../types/chat';
import type { LocalFile } from '../../types/files';
import { useServices } from '../Common/useServices';
import { useShowError } from '../Common/useShowError';

interface MessageComposerState {
  draft: Draft;
  files: LocalFile[];
  changeDraft: (draft: Draft) => void;
  addFiles: (files: LocalFile[]) => void;
  removeFile: (file: LocalFile) => void;
  sendMessage: (body: string) => Promise<void>;
}

export function useMessageComposer(
  conversation: ConversationKey,
  onQueued: () => void,
): MessageComposerState {
  const { fileSystem } = useServices();
  const showError = useShowError();
  const sendTyping = useSendTyping(conversation);
  const [draft, setDraft] = useDraft(conversation);
  const [files, setFiles] = useState<LocalFile[]>([]);
  // The latest draft while a message is being stored, which can take a moment with large files.
  const draftDuringSend = useRef<Draft | null>(null);

  function changeDraft(changedDraft: Draft): void {
    setDraft(changedDraft);
    draftDuringSend.current &&= changedDraft;
    if (changedDraft.text !== '') {
      sendTyping();
    }
  }

  function isSendable(file: LocalFile): boolean {
    try {
      checkFileSize(file);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  function addFiles(pickedFiles: LocalFile[]): void {
    const allFiles = [...files, ...pickedFiles.filter(isSendable)];
    if (allFiles.length > createMessageBodyAttachmentIdsMax) {
      showToast('error', `A message can have up to ${createMessageBodyAttachmentIdsMax} files.`);
    }
    setFiles(allFiles.slice(0, createMessageBodyAttachmentIdsMax));
  }

  /** Removes the message from the composer only once the outbox has stored it. */
  async function sendMessage(body: string): Promise<void> {
    if (draftDuringSend.current) {
      return;
    }
    draftDuringSend.current = draft;
    try {
      await enqueueMessage(fileSystem, conversation, body, files);
      setDraft({
        text: draftDuringSend.current.text.replace(draft.text, ''),
        mentionedUserIds: [],
      });
      setFiles((currentFiles) => currentFiles.filter((file) => !files.includes(file)));
      onQueued();
    } catch (error) {
      showError(error);
    } finally {
      draftDuringSend.current = null;
    }
  }

  return {
    draft,
    files,
    changeDraft,
    addFiles,
    removeFile: (file) => setFiles(files.filter((otherFile) => otherFile !== file)),
    sendMessage,
  };
}
