import type { ReactNode } from 'react';

import type { DocumentResponse } from '../../api/generated';
import IconButton from '../../components/Common/IconButton';
import PromptSheet from '../../components/Common/PromptSheet';
import QueryBoundary from '../../components/Common/QueryBoundary';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import DocumentRow from '../../components/Documents/DocumentRow';
import FolderMenu from '../../components/Documents/FolderMenu';
import FolderOverview from '../../components/Documents/FolderOverview';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useDocumentCount, useDocuments } from '../../hooks/Documents/useDocuments';
import {
  getFolderCreationSubmission,
  useFolder,
  useFolders,
} from '../../hooks/Documents/useFolders';
import type { ScreenProps } from '../../types/routes';
import { describeFolderContents } from '../../utils/documentLabels';
import { formatCount } from '../../utils/text';

// The first row of the list, so that the upload area also shows in a folder without files.
const OVERVIEW_ROW = 'overview';

export default function DocumentsScreen({
  navigation,
  route,
}: ScreenProps<'Documents'>): ReactNode {
  const folderId = route.params?.folderId;
  const { data: folder } = useFolder(folderId);
  const folders = useFolders(folderId);
  const documents = useDocuments(folderId);
  const fileCount = useDocumentCount();
  const newFolderSheet = useDisclosure();
  const files = documents.data ?? [];
  const subtitle = folderId
    ? folder && describeFolderContents(folder)
    : fileCount && formatCount(fileCount, 'file');
  return (
    <Screen
      offlineMessage="Uploads continue when you reconnect."
      header={
        <StackHeader title={folder?.name ?? 'Documents'} subtitle={subtitle}>
          <IconButton
            icon="magnify"
            label="Search documents"
            onPress={() => navigation.navigate('DocumentSearch')}
          />
          <IconButton icon="folder-plus-outline" label="New folder" onPress={newFolderSheet.open} />
          {folder && <FolderMenu folder={folder} />}
          {!folderId && (
            <IconButton
              icon="delete-restore"
              label="Trash"
              onPress={() => navigation.navigate('Trash')}
            />
          )}
        </StackHeader>
      }
    >
      <QueryBoundary query={folders}>
        {() => (
          <QueryList<DocumentResponse | typeof OVERVIEW_ROW>
            query={documents}
            rows={[OVERVIEW_ROW, ...files]}
            keyExtractor={(row) => (row === OVERVIEW_ROW ? row : row.id)}
            getItemType={(row) => (row === OVERVIEW_ROW ? row : 'file')}
            renderItem={({ item }) =>
              item === OVERVIEW_ROW ? (
                <FolderOverview folderId={folderId} folders={folders} hasFiles={files.length > 0} />
              ) : (
                <DocumentRow document={item} />
              )
            }
            emptyState={null}
          />
        )}
      </QueryBoundary>
      {newFolderSheet.isOpen && (
        <PromptSheet
          title="New folder"
          label="Name"
          submitLabel="Create folder"
          submission={getFolderCreationSubmission(folderId)}
          onClose={newFolderSheet.close}
        />
      )}
    </Screen>
  );
}
