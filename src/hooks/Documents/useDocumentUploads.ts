import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ApiError, getErrorMessage } from '../../api/errors';
import { uploadLocalFile } from '../../api/transfers';
import { MAX_FILE_BYTES } from '../../config/limits';
import {
  addDocumentUploads,
  type DocumentUpload,
  removeDocumentUpload,
  updateDocumentUpload,
  useDocumentUploadStore,
} from '../../stores/documentUploadStore';
import { useSessionStore } from '../../stores/sessionStore';
import { refreshQueries } from '../../sync/queryClient';
import type { LocalFile } from '../../types/files';
import { useServices } from '../Common/useServices';
import { useCurrentUser, useWorkspace } from '../Common/useSession';

interface DocumentUploader {
  uploadFiles: (files: LocalFile[]) => Promise<void>;
  sendUpload: (upload: DocumentUpload) => Promise<void>;
}

/** Returns the user's unfinished uploads to a folder. */
export function useDocumentUploads(folderId: string | undefined): DocumentUpload[] {
  const userId = useCurrentUser().id;
  const workspaceId = useWorkspace().id;
  const uploads = useDocumentUploadStore((state) => state.uploads);
  return uploads.filter(
    (upload) =>
      upload.userId === userId &&
      upload.workspaceId === workspaceId &&
      upload.folderId === folderId,
  );
}

export function useDocumentUploader(folderId: string | undefined): DocumentUploader {
  const userId = useCurrentUser().id;
  const workspaceId = useWorkspace().id;
  const queryClient = useQueryClient();
  const { fileSystem } = useServices();

  async function sendUpload(upload: DocumentUpload): Promise<void> {
    const { clientId, file, controller } = upload;
    // A waiting upload may have been cancelled, or its user may have signed out.
    if (controller.signal.aborted || useSessionStore.getState().user?.id !== userId) {
      removeDocumentUpload(upload);
      return;
    }
    updateDocumentUpload(clientId, { sentFraction: 0, failure: null });
    try {
      await uploadLocalFile(fileSystem, file, {
        path: '/api/documents',
        fields: { clientId, ...(folderId && { folderId }) },
        workspaceId,
        signal: controller.signal,
        onProgress: (sentFraction) => updateDocumentUpload(clientId, { sentFraction }),
      });
      await refreshQueries(queryClient, [{ type: 'document.changed' }]);
      removeDocumentUpload(upload);
    } catch (error) {
      updateDocumentUpload(clientId, { failure: describeFailure(file, error) });
    }
  }

  async function uploadFiles(files: LocalFile[]): Promise<void> {
    const uploads = files.map((file) => ({
      clientId: randomUUID(),
      userId,
      workspaceId,
      folderId,
      file,
      controller: new AbortController(),
      sentFraction: null,
      failure: null,
    }));
    addDocumentUploads(uploads);
    // One at a time, so that on a slow connection each file makes steady progress.
    for (const upload of uploads) {
      await sendUpload(upload);
    }
  }

  return { uploadFiles, sendUpload };
}

function describeFailure(file: LocalFile, error: unknown): DocumentUpload['failure'] {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    return { message: 'Not uploaded: over the 25 MB limit', canRetry: false };
  }
  return {
    message: `Not uploaded. ${getErrorMessage(error)}`,
    canRetry: error instanceof ApiError && error.isTransient,
  };
}
