import type { OutboxHandlers, SendContext } from './types';
import { hasErrorCode } from '../../api/errors';
import { createMessage, type MessageResponse } from '../../api/generated';
import { uploadLocalFile } from '../../api/transfers';
import { updateEntry } from '../../stores/outboxStore';
import { clearUploadProgress, setUploadProgress } from '../../stores/uploadProgressStore';
import type { PendingMessage } from '../../types/chat';
import type { LocalFile } from '../../types/files';
import type { ChatOutboxPayloads } from '../../types/outbox/chat';
import { countNewMessage, findCachedChannel } from '../chat/channelCache';
import { storeMessage } from '../chat/messageCache';

export const chatHandlers: OutboxHandlers<keyof ChatOutboxPayloads> = {
  'message.create': {
    sendEntry: sendMessage,
    releaseEntry: ({ payload }, { fileSystem }) =>
      payload.attachments.forEach(({ file }) => fileSystem.deleteFile(file)),
  },
};

async function sendMessage(entry: PendingMessage, context: SendContext): Promise<void> {
  const message = await postMessage(entry, context).catch((error: unknown) => {
    if (!hasErrorCode(error, 'upload_not_found')) {
      throw error;
    }
    // The server deletes an upload that has stayed unattached for a day.
    const attachments = entry.payload.attachments.map(({ file }) => ({ file, fileId: null }));
    return postMessage({ ...entry, payload: { ...entry.payload, attachments } }, context);
  });

  const queryClient = context.findQueryClient();
  if (queryClient) {
    storeMessage(queryClient, message);
    // After a gap, the events in between have to be counted first.
    if (
      message.number ===
      (findCachedChannel(queryClient, message.channelId)?.lastMessage?.number ?? 0) + 1
    ) {
      countNewMessage(queryClient, message, entry.userId);
    }
  }
}

async function postMessage(entry: PendingMessage, context: SendContext): Promise<MessageResponse> {
  const attachments = [...entry.payload.attachments];
  for (const [index, { file, fileId }] of attachments.entries()) {
    if (fileId === null) {
      attachments[index] = { file, fileId: await uploadAttachment(file, context) };
      await updateEntry(entry, { payload: { ...entry.payload, attachments: [...attachments] } });
    }
  }
  const { channelId, threadId, body } = entry.payload;
  const attachmentIds = attachments.flatMap(({ fileId }) => fileId ?? []);
  return createMessage(
    channelId,
    { clientId: entry.clientId, threadId, body, attachmentIds },
    context.requestOptions,
  );
}

async function uploadAttachment(
  file: LocalFile,
  { services, requestOptions }: SendContext,
): Promise<string> {
  try {
    const { id } = await uploadLocalFile(services.fileSystem, file, {
      ...requestOptions,
      onProgress: (sentFraction) => setUploadProgress(file.uri, sentFraction),
    });
    return id;
  } finally {
    clearUploadProgress(file.uri);
  }
}
