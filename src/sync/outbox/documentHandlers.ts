import type { OutboxHandlers, SendContext } from './types';
import { hasErrorCode } from '../../api/errors';
import { uploadLocalFile } from '../../api/transfers';
import { clearUploadProgress, setUploadProgress } from '../../stores/uploadProgressStore';
import type { OutboxEntry } from '../../types/outbox';
import type { DocumentOutboxPayloads } from '../../types/outbox/documents';
import { refreshQueries } from '../queryClient';

export const documentHandlers: OutboxHandlers<keyof DocumentOutboxPayloads> = {
  'document.upload': {
    async sendEntry(entry, context) {
      try {
        await uploadDocument(entry, context);
        const queryClient = context.findQueryClient();
        if (queryClient) {
          await refreshQueries(queryClient, [{ type: 'document.changed' }]);
        }
      } finally {
        clearUploadProgress(entry.payload.file.uri);
      }
    },
    releaseEntry: ({ payload }, { fileSystem }) => fileSystem.deleteFile(payload.file),
  },
};

async function uploadDocument(
  entry: OutboxEntry<'document.upload'>,
  context: SendContext,
): Promise<void> {
  const { file, folderId } = entry.payload;
  setUploadProgress(file.uri, 0);
  try {
    await uploadLocalFile(context.services.fileSystem, file, {
      ...context.requestOptions,
      path: '/api/documents',
      fields: { clientId: entry.clientId, ...(folderId && { folderId }) },
      onProgress: (sentFraction) => setUploadProgress(file.uri, sentFraction),
    });
  } catch (error) {
    if (!folderId || !hasErrorCode(error, 'not_found')) {
      throw error;
    }
    // The folder was deleted meanwhile, and with it the screen that would show a failure.
    await uploadDocument({ ...entry, payload: { file } }, context);
  }
}
