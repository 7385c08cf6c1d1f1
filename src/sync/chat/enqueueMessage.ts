import type { FileSystem } from '../../services/fileSystem';
import { enqueueEntry } from '../../stores/outboxStore';
import type { ConversationKey } from '../../types/chat';
import type { LocalFile } from '../../types/files';
import type { PendingAttachment } from '../../types/outbox/chat';

/** Stores a message and copies of its files in the outbox, or rejects and stores nothing. */
export async function enqueueMessage(
  fileSystem: FileSystem,
  { channelId, threadId }: ConversationKey,
  body: string,
  files: readonly LocalFile[],
): Promise<void> {
  const attachments: PendingAttachment[] = [];
  try {
    for (const file of files) {
      attachments.push({ file: await fileSystem.retainFile(file), fileId: null });
    }
    await enqueueEntry('message.create', channelId, { channelId, threadId, body, attachments });
  } catch (error) {
    attachments.forEach(({ file }) => fileSystem.deleteFile(file));
    throw error;
  }
}
