import type { ReactNode } from 'react';

import FolderPickerSheet from './FolderPickerSheet';
import type { FolderResponse } from '../../api/generated';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCanChangeEntry } from '../../hooks/Documents/useDocuments';
import {
  getFolderRenameSubmission,
  useMoveFolder,
  useTrashFolder,
} from '../../hooks/Documents/useFolders';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';
import PromptSheet from '../Common/PromptSheet';

interface FolderMenuProps {
  folder: FolderResponse;
}

export default function FolderMenu({ folder }: FolderMenuProps): ReactNode {
  const renameSheet = useDisclosure();
  const moveSheet = useDisclosure();
  const move = useMoveFolder(folder.id);
  const trashing = useTrashFolder(folder.id);
  if (!useCanChangeEntry(folder)) {
    return null;
  }
  return (
    <>
      <ConfirmingMenuButton
        label="Folder actions"
        title={folder.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: renameSheet.open },
          { label: 'Move', icon: 'folder-move-outline', onPress: moveSheet.open },
          createDeleteAction(
            'folder',
            trashing.mutate,
            'You can restore it, with everything in it, from the trash for 30 days.',
          ),
        ]}
      />
      {renameSheet.isOpen && (
        <PromptSheet
          title="Rename folder"
          label="Name"
          initialText={folder.name}
          submitLabel="Save name"
          submission={getFolderRenameSubmission(folder.id)}
          onClose={renameSheet.close}
        />
      )}
      {moveSheet.isOpen && (
        <FolderPickerSheet
          currentFolderId={folder.parentId}
          movedFolderId={folder.id}
          onSelect={move.mutate}
          onClose={moveSheet.close}
        />
      )}
    </>
  );
}
