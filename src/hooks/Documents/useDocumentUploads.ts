import { useState } from 'react';

import { MAX_FILE_BYTES } from '../../config/limits';
import { enqueueEntry } from '../../stores/outboxStore';
import type { LocalFile } from '../../types/files';
import type { OutboxEntry } from '../../types/outbox';
import { useApiMutation } from '../Common/useApiMutation';
import { useOutboxEntries } from '../Common/useOutbox';
import { useServices } from '../Common/useServices';

// One queue for all uploads, so that on a slow connection each file makes steady progress.
const UPLOAD_QUEUE_ID = 'documents';

interface DocumentUploads {
  entries: OutboxEntry<'document.upload'>[];
  /** The picked files that were refused before upload. */
  oversizedFiles: LocalFile[];
  uploadFiles: (files: LocalFile[]) => void;
  dismissOversizedFile: (file: LocalFile) => void;
}

/** The user's unfinished uploads to a folder. */
export function useDocumentUploads(folderId: string | undefined): DocumentUploads {
  const { fileSystem } = useServices();
  const entries = useOutboxEntries(['document.upload']);
  const [oversizedFiles, setOversizedFiles] = useState<LocalFile[]>([]);
  const { mutate: uploadFiles } = useApiMutation({
    async mutationFn(files: LocalFile[]) {
      setOversizedFiles((earlierFiles) => [...earlierFiles, ...files.filter(isOversized)]);
      for (const file of files.filter((pickedFile) => !isOversized(pickedFile))) {
        await enqueueEntry('document.upload', UPLOAD_QUEUE_ID, {
          file: await fileSystem.retainFile(file),
          folderId,
        });
      }
    },
  });
  return {
    entries: entries.filter(({ payload }) => payload.folderId === folderId),
    oversizedFiles,
    uploadFiles,
    dismissOversizedFile: (dismissedFile) =>
      setOversizedFiles((files) => files.filter((file) => file !== dismissedFile)),
  };
}

function isOversized({ sizeBytes }: LocalFile): boolean {
  return sizeBytes > MAX_FILE_BYTES;
}
