import type { LocalFile } from '../files';

export interface PendingAttachment {
  file: LocalFile;
  /** Set once the file is uploaded, so that a retry does not send it again. */
  fileId: string | null;
}

export interface ChatOutboxPayloads {
  'message.create': {
    channelId: string;
    threadId: string | null;
    body: string;
    attachments: PendingAttachment[];
  };
}
