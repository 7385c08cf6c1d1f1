import axios from 'axios';
import { randomUUID } from 'node:crypto';

import type { FileSystem } from '../../src/services/fileSystem';

/** Keeps files in memory, and makes real transfers. */
export class InMemoryFileSystem implements FileSystem {
  readonly contents = new Map<string, Buffer>();
  private readonly downloads = [];

  createFile(name, content, mime = 'application/octet-stream') {
    const uri = `memory://${randomUUID()}`;
    this.contents.set(uri, Buffer.from(content));
    return { uri, name, mime, sizeBytes: Buffer.byteLength(content) };
  }

  readFile({ uri }) {
    return this.contents.get(uri);
  }

  async retainFile(file) {
    return this.createFile(file.name, this.readFile(file), file.mime);
  }

  resolveUri({ uri }) {
    return uri;
  }

  hasFile({ uri }) {
    return this.contents.has(uri);
  }

  deleteFile({ uri }) {
    this.contents.delete(uri);
  }

  async clearDownloads() {
    this.downloads.splice(0).forEach((file) => this.deleteFile(file));
  }

  async uploadFile(file, { url, headers, fields, signal, onProgress }) {
    const boundary = randomUUID();
    const partHeader = `--${boundary}\r\nContent-Disposition: form-data; name=`;
    const textParts = Object.entries(fields).map(
      ([name, value]) => `${partHeader}"${name}"\r\n\r\n${value}\r\n`,
    );
    const body = Buffer.concat([
      Buffer.from(`${textParts.join('')}${partHeader}"file"; filename="part"\r\n\r\n`),
      this.readFile(file),
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]);
    const response = await axios.post(url, body, {
      headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress?.(progress),
    });
    return { status: response.status, body: response.data };
  }

  async downloadFile({ url, headers, name, mime }) {
    const { status, data } = await axios.get(url, {
      headers,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    if (status !== 200) {
      return { status, body: data.toString() };
    }
    const file = this.createFile(name, data, mime);
    this.downloads.push(file);
    return file;
  }
}
