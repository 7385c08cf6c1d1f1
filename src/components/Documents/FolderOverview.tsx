import type { ReactNode } from 'react';
import { View } from 'react-native';

import FolderGrid from './FolderGrid';
import UploadRow from './UploadRow';
import type { FolderResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import type { PagedQuery } from '../../hooks/Common/usePagedQuery';
import { useDocumentUploader, useDocumentUploads } from '../../hooks/Documents/useDocumentUploads';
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

/** What stands above a folder's files: the upload area, its folders and unfinished uploads. */
export default function FolderOverview({
  folderId,
  folders,
  hasFiles,
}: FolderOverviewProps): ReactNode {
  const sourceSheet = useDisclosure();
  const uploads = useDocumentUploads(folderId);
  const { uploadFiles, sendUpload } = useDocumentUploader(folderId);
  const hasFileRows = hasFiles || uploads.length > 0;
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
      {uploads.map((upload) => (
        <UploadRow key={upload.clientId} upload={upload} onRetry={() => sendUpload(upload)} />
      ))}
      {!hasFileRows && folders.data?.length === 0 && (
        <EmptyState
          illustration={<ListIllustration icon="folder-outline" />}
          title={folderId ? 'This folder is empty' : 'No documents yet'}
          message="Everyone in the workspace can open what you upload here."
        />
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
