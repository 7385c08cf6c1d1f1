import axios from 'axios';

import type { FilePicker } from '../../src/services/filePicker';
import type { FileSystem } from '../../src/services/fileSystem';
import type { LocalFile } from '../../src/types/files';

export const browserFilePicker: FilePicker = {
  pickPhotos: ({ allowsMultiple }) => pickFiles('image/*', allowsMultiple),
  takePhoto: () => pickFiles('image/*', false),
  pickDocuments: ({ allowsMultiple }) => pickFiles('', allowsMultiple),
};

const objectUrls = new Set<string>();

/** Files are object URLs, which last until the page reloads. */
export const browserFileSystem: FileSystem = {
  retainFile: async (file) => file,
  resolveUri: ({ uri }) => uri,
  hasFile: ({ uri }) => objectUrls.has(uri),
  deleteFile: ({ uri }) => objectUrls.delete(uri),
  clearDownloads: async () => undefined,

  async uploadFile({ uri }, { url, headers, fields, signal, onProgress }) {
    const file = await (await fetch(uri)).blob();
    const response = await axios.postForm<string>(
      url,
      { ...fields, file },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      },
    );
    return { status: response.status, body: response.data };
  },

  async downloadFile({ url, headers, name }) {
    const response = await fetch(url, { headers });
    return response.ok
      ? createLocalFile(await response.blob(), name)
      : { status: response.status, body: await response.text() };
  },
};

function pickFiles(accept: string, multiple: boolean): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], (file) => createLocalFile(file, file.name)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function createLocalFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  objectUrls.add(uri);
  return { uri, name, mime: blob.type, sizeBytes: blob.size };
}
