import type { LocalFile } from '../files';

export interface DocumentOutboxPayloads {
  /** Without `folderId`, the file goes to the top level. */
  'document.upload': { file: LocalFile; folderId?: string };
}
