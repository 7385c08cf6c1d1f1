import { type ReactNode, useState } from 'react';

import FolderPickerSheet from './FolderPickerSheet';
import type { DocumentResponse } from '../../api/generated';
import { useShareStoredFile } from '../../hooks/Common/useFileSharing';
import {
  getDocumentRenameSubmission,
  useCanChangeEntry,
  useMoveDocument,
  useShareDocumentToChannel,
  useTrashDocument,
} from '../../hooks/Documents/useDocuments';
import { useRevokeSigningRequest } from '../../hooks/Signing/useSigning';
import { showToast } from '../../services/feedback';
import ChannelPickerSheet from '../Chat/ChannelPickerSheet';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';
import PromptSheet from '../Common/PromptSheet';
import { createWithdrawAction } from '../Signing/withdrawAction';

interface DocumentMenuProps {
  document: DocumentResponse;
  label?: string;
  onTrashed?: () => void;
}

export default function DocumentMenu({ document, label, onTrashed }: DocumentMenuProps): ReactNode {
  const { id, file, signingRequest } = document;
  const canChange = useCanChangeEntry(document);
  const [openSheet, setOpenSheet] = useState<'channel' | 'rename' | 'move' | null>(null);
  const fileSharing = useShareStoredFile();
  const channelSharing = useShareDocumentToChannel(id);
  const move = useMoveDocument(id);
  const trashing = useTrashDocument(id, onTrashed);
  const revocation = useRevokeSigningRequest();
  const closeSheet = (): void => setOpenSheet(null);
  const linkWarning =
    signingRequest?.status === 'pending' ? 'Its signing link stops working. ' : '';

  function handleOpen(): void {
    showToast('info', `Downloading ${file.name}…`);
    fileSharing.mutate(file.id);
  }

  return (
    <>
      <ConfirmingMenuButton
        label={label}
        title={file.name}
        actions={[
          {
            label: 'Open or save',
            icon: 'export-variant',
            onPress: handleOpen,
          },
          {
            label: 'Share to channel',
            icon: 'message-arrow-right-outline',
            onPress: () => setOpenSheet('channel'),
          },
          canChange && {
            label: 'Rename',
            icon: 'pencil-outline',
            onPress: () => setOpenSheet('rename'),
          },
          canChange && {
            label: 'Move',
            icon: 'folder-move-outline',
            onPress: () => setOpenSheet('move'),
          },
          createWithdrawAction(signingRequest, revocation.mutate),
          canChange &&
            createDeleteAction(
              'file',
              trashing.mutate,
              `${linkWarning}You can restore it from the trash for 30 days.`,
            ),
        ]}
      />
      {openSheet === 'channel' && (
        <ChannelPickerSheet
          isOpen
          title="Share to channel"
          includesDirectConversations
          onChange={(channelId) => channelId && channelSharing.mutate(channelId)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <PromptSheet
          title="Rename file"
          label="Name"
          initialText={file.name}
          submitLabel="Save name"
          submission={getDocumentRenameSubmission(id)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <FolderPickerSheet
          currentFolderId={document.folderId}
          onSelect={move.mutate}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
