import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import FolderGrid from './FolderGrid';
import UploadRow from './UploadRow';
import type { FolderResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useOutboxActions } from '../../hooks/Common/useOutbox';
import type { PagedQuery } from '../../hooks/Common/usePagedQuery';
import { useDocumentUploads } from '../../hooks/Documents/useDocumentUploads';
import EmptyState from '../Common/EmptyState';
import FileSourceSheet from '../Common/FileSourceSheet';
import ListIllustration from '../Common/ListIllustration';
import SectionHeader from '../Common/SectionHeader';
import UploadArea from '../Common/UploadArea';

interface FolderOverviewProps {
  folderId: string | undefined;
  folders: PagedQuery<FolderResponse>;
  hasFiles: boolean;
}

/** The header of a folder's file list: the upload area, its folders and unfinished uploads. */
export default function FolderOverview({
  folderId,
  folders,
  hasFiles,
}: FolderOverviewProps): ReactNode {
  const sourceSheet = useDisclosure();
  const { entries, oversizedFiles, uploadFiles, dismissOversizedFile } =
    useDocumentUploads(folderId);
  const { retryEntry, discardEntry } = useOutboxActions();
  // A list row has no height to fill, and `EmptyState` fits its content to its height.
  const emptyStateHeight = useWindowDimensions().height / 2;
  const hasFileRows = hasFiles || entries.length + oversizedFiles.length > 0;
  return (
    <>
      <View style={layout.screenContent}>
        <UploadArea
          label="Upload files"
          hint="Documents or photos, up to 25 MB each"
          onPress={sourceSheet.open}
        />
      </View>
      <FolderGrid folders={folders} />
      {hasFileRows && <SectionHeader title="Files" />}
      {oversizedFiles.map((file) => (
        <UploadRow
          key={file.uri}
          file={file}
          failureMessage="Not uploaded: over the 25 MB limit"
          onRemove={() => dismissOversizedFile(file)}
        />
      ))}
      {entries.map((entry) => (
        <UploadRow
          key={entry.clientId}
          file={entry.payload.file}
          failureMessage={entry.failureMessage && `Not uploaded. ${entry.failureMessage}`}
          onRetry={() => retryEntry(entry)}
          onRemove={() => discardEntry(entry)}
        />
      ))}
      {!hasFileRows && folders.data?.length === 0 && (
        <View style={{ minHeight: emptyStateHeight }}>
          <EmptyState
            illustration={<ListIllustration icon="folder-outline" />}
            title={folderId ? 'This folder is empty' : 'No documents yet'}
            message="Everyone in the workspace can open what you upload here."
          />
        </View>
      )}
      <FileSourceSheet
        title="Upload files"
        isOpen={sourceSheet.isOpen}
        onPick={uploadFiles}
        onClose={sourceSheet.close}
      />
    </>
  );
}
