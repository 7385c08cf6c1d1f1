import { useRef, useState } from 'react';

import { EMPTY_DRAFT, useDraft } from './useDraft';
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
  const isEnqueueing = useRef(false);

  function changeDraft(changedDraft: Draft): void {
    setDraft(changedDraft);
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

  /** Clears the composer only once the outbox has stored the message. */
  async function sendMessage(body: string): Promise<void> {
    if (isEnqueueing.current) {
      return;
    }
    isEnqueueing.current = true;
    try {
      await enqueueMessage(fileSystem, conversation, body, files);
      setDraft(EMPTY_DRAFT);
      setFiles([]);
      onQueued();
    } catch (error) {
      showError(error);
    } finally {
      isEnqueueing.current = false;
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
