import { type RequestOptions, sendWithTransport } from './client';
import type { FileAssetResponse } from './generated';
import { MAX_FILE_BYTES } from '../config/limits';
import type { FileSystem } from '../services/fileSystem';
import type { LocalFile } from '../types/files';
import { UserFacingError } from '../utils/errors';

interface UploadOptions extends RequestOptions {
  /** A multipart route with the fields `file` and `name`. */
  path?: string;
  fields?: Record<string, string>;
  onProgress?: (sentFraction: number) => void;
}

export interface DownloadRequest {
  /** A route that returns a file, with its query string: `/api/meetings/…/calendar-file`. */
  path: string;
  name: string;
  mime: string;
}

export function checkFileSize(file: LocalFile): void {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new UserFacingError(`${file.name} is over the 25 MB limit.`);
  }
}

export async function uploadLocalFile<Result = FileAssetResponse>(
  fileSystem: FileSystem,
  file: LocalFile,
  { path = '/api/files', fields, onProgress, ...options }: UploadOptions = {},
): Promise<Result> {
  checkFileSize(file);
  if (!fileSystem.hasFile(file)) {
    throw new UserFacingError(`${file.name} is no longer on this phone.`);
  }
  return sendWithTransport(async (serverUrl, headers) => {
    const response = await fileSystem.uploadFile(file, {
      url: `${serverUrl}${path}`,
      headers,
      fields: { ...fields, name: file.name },
      signal: options.signal,
      onProgress,
    });
    return { status: response.status, data: parseJsonBody(response.body) };
  }, options);
}

export function downloadToLocalFile(
  fileSystem: FileSystem,
  { path, name, mime }: DownloadRequest,
): Promise<LocalFile> {
  return sendWithTransport(async (serverUrl, headers) => {
    const result = await fileSystem.downloadFile({
      url: `${serverUrl}${path}`,
      headers,
      name,
      mime,
    });
    return 'uri' in result
      ? { status: 200, data: result }
      : { status: result.status, data: parseJsonBody(result.body) };
  }, {});
}

function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}
