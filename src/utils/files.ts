const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
// A file name may have 255 bytes, and a character takes up to four.
const MAX_DISK_NAME_CHARACTERS = 60;

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) {
    return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  }
  return `${(sizeBytes / MEGABYTE).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;
}

/** Returns the lower-case extension without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.(\w{1,8})$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.\w{1,8}$/, '');
}

/** Returns a form of a user's file name that is safe as one segment of a path on the phone. */
export function sanitizeFileName(fileName: string): string {
  const stem = removeFileExtension(fileName);
  const safeStem = Array.from(stem.replace(/[\u0000-\u001f/\\:*?"<>|#%]|^\./g, '_'))
    .slice(0, MAX_DISK_NAME_CHARACTERS)
    .join('');
  return `${safeStem || 'file'}${fileName.slice(stem.length)}`;
}
