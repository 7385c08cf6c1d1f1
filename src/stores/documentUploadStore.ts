import { create } from 'zustand';

import type { LocalFile } from '../types/files';

export interface DocumentUpload {
  clientId: string;
  userId: string;
  workspaceId: string;
  folderId: string | undefined;
  file: LocalFile;
  controller: AbortController;
  /** Null until the transfer starts. */
  sentFraction: number | null;
  failure: { message: string; canRetry: boolean } | null;
}

/** Uploads to Documents. They continue while the user is on another screen. */
export const useDocumentUploadStore = create<{ uploads: DocumentUpload[] }>(() => ({
  uploads: [],
}));

export function addDocumentUploads(newUploads: DocumentUpload[]): void {
  useDocumentUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
}

export function updateDocumentUpload(clientId: string, changes: Partial<DocumentUpload>): void {
  useDocumentUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) =>
      upload.clientId === clientId ? { ...upload, ...changes } : upload,
    ),
  }));
}

/** Also cancels the transfer, if it is running. */
export function removeDocumentUpload({ clientId, controller }: DocumentUpload): void {
  controller.abort();
  useDocumentUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.clientId !== clientId),
  }));
}
