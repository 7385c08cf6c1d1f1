import { formatShortDate } from './dates';
import { formatCount, joinDetails } from './text';
import type { FolderResponse, TrashEntry } from '../api/generated';

export function describeFolderContents({ fileCount, folderCount }: FolderResponse): string {
  return (
    joinDetails(
      fileCount > 0 && formatCount(fileCount, 'file'),
      folderCount > 0 && formatCount(folderCount, 'folder'),
    ) || 'Empty'
  );
}

export function describeTrashRetention({ purgeAt }: TrashEntry): string {
  return purgeAt ? `Kept until ${formatShortDate(purgeAt)}` : 'Signed, so it’s always kept';
}
