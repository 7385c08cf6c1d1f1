import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import { TRANSFER_STALL_TIMEOUT_MS } from '../config/limits';
import type { LocalFile } from '../types/files';
import { sanitizeFileName } from '../utils/files';

const RETAINED_DIRECTORY_NAME = 'outbox';
const DOWNLOAD_DIRECTORY_NAME = 'downloads';

export interface HttpResult {
  status: number;
  body: string;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (sentFraction: number) => void;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  name: string;
  mime: string;
}

export interface FileSystem {
  /**
   * Copies a picked file out of the cache, which the system may purge. The copy's `uri` can be
   * stored; pass it through `resolveUri` to display the file.
   */
  retainFile(file: LocalFile): Promise<LocalFile>;
  resolveUri(file: LocalFile): string;
  hasFile(file: LocalFile): boolean;
  deleteFile(file: LocalFile): void;
  /** Deletes the downloads and images that the phone has cached, of every workspace. */
  clearDownloads(): Promise<void>;
  /** Sends `file` as the multipart field `file`. Resolves for any HTTP status. */
  uploadFile(file: LocalFile, upload: FileUpload): Promise<HttpResult>;
  /** Resolves with the saved file, or with the response if the server refuses. */
  downloadFile(download: FileDownload): Promise<LocalFile | HttpResult>;
}

export const nativeFileSystem: FileSystem = {
  async retainFile(file) {
    new Directory(Paths.document, RETAINED_DIRECTORY_NAME).create({ idempotent: true });
    // Relative, because iOS moves the app's container when the app is updated.
    const retainedFile = { ...file, uri: `${RETAINED_DIRECTORY_NAME}/${randomUUID()}` };
    await openFile(file).copy(openFile(retainedFile));
    return retainedFile;
  },

  resolveUri: (file) => openFile(file).uri,

  hasFile: (file) => openFile(file).exists,

  deleteFile(file) {
    const storedFile = openFile(file);
    if (storedFile.exists) {
      storedFile.delete();
    }
  },

  async clearDownloads() {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
    await Image.clearDiskCache();
  },

  uploadFile(file, { url, headers, fields, signal, onProgress }) {
    return abortWhenStalled(signal, (transferSignal, markProgress) =>
      openFile(file).upload(url, {
        uploadType: UploadType.MULTIPART,
        sessionType: 'foreground',
        fieldName: 'file',
        mimeType: file.mime,
        headers,
        parameters: fields,
        signal: transferSignal,
        onProgress({ bytesSent, totalBytes }) {
          markProgress();
          onProgress?.(bytesSent / totalBytes);
        },
      }),
    );
  },

  // File.downloadFileAsync drops the body of a refusal, which holds the message for the user.
  downloadFile({ url, headers, name, mime }) {
    return abortWhenStalled(undefined, async (signal, markProgress) => {
      const response = await fetch(url, { headers, signal });
      if (!response.ok || !response.body) {
        return { status: response.status, body: await response.text() };
      }
      const file = new File(
        Paths.cache,
        DOWNLOAD_DIRECTORY_NAME,
        randomUUID(),
        sanitizeFileName(name),
      );
      file.create({ intermediates: true });
      const handle = file.open();
      try {
        const reader = response.body.getReader();
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          handle.writeBytes(chunk.value);
          markProgress();
        }
      } finally {
        handle.close();
      }
      return { uri: file.uri, name, mime, sizeBytes: file.size };
    });
  },
};

function openFile({ uri }: LocalFile): File {
  return uri.startsWith(RETAINED_DIRECTORY_NAME) ? new File(Paths.document, uri) : new File(uri);
}

/** Android's HTTP client has no timeouts, and a fixed one would cut off a slow transfer. */
async function abortWhenStalled<Result>(
  callerSignal: AbortSignal | undefined,
  runTransfer: (signal: AbortSignal, markProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, TRANSFER_STALL_TIMEOUT_MS);
  if (callerSignal?.aborted) {
    abortTransfer();
  }
  callerSignal?.addEventListener('abort', abortTransfer);
  try {
    return await runTransfer(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abortTransfer, TRANSFER_STALL_TIMEOUT_MS);
    });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortTransfer);
  }
}
