import { type ReactNode, useState } from 'react';

import type { FileAssetResponse } from '../../api/generated';
import EmptyState from '../../components/Common/EmptyState';
import FileIcon from '../../components/Common/FileIcon';
import IconButton from '../../components/Common/IconButton';
import ImageViewer from '../../components/Common/ImageViewer';
import ListIllustration from '../../components/Common/ListIllustration';
import ListRow from '../../components/Common/ListRow';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import Thumbnail from '../../components/Common/Thumbnail';
import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useChannelFiles } from '../../hooks/Chat/useChannelSettings';
import { useShareStoredFile } from '../../hooks/Common/useFileSharing';
import type { ScreenProps } from '../../types/routes';
import { formatDateTime } from '../../utils/dates';
import { formatFileSize } from '../../utils/files';
import { joinDetails } from '../../utils/text';

export default function ChannelFilesScreen({
  navigation,
  route,
}: ScreenProps<'ChannelFiles'>): ReactNode {
  const { channelId } = route.params;
  const files = useChannelFiles(channelId);
  const label = useChannelLabel(channelId);
  const shareFile = useShareStoredFile();
  const [openImage, setOpenImage] = useState<FileAssetResponse | null>(null);
  const downloadingId = shareFile.isPending ? shareFile.variables : null;

  return (
    <Screen header={<StackHeader title="Files" subtitle={label} />}>
      <QueryList
        query={files}
        rows={files.data}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="paperclip" />}
            title="No files yet"
            message="Photos and documents attached to messages are collected here."
          />
        }
        keyExtractor={({ messageId, file }) => messageId + file.id}
        renderItem={({ item: { messageId, file } }) => (
          <ListRow
            title={file.name}
            subtitle={
              file.id === downloadingId
                ? 'Downloading…'
                : joinDetails(formatFileSize(file.sizeBytes), formatDateTime(file.createdAt))
            }
            leading={
              file.thumbnailUrl ? <Thumbnail file={file} /> : <FileIcon fileName={file.name} />
            }
            trailing={
              <IconButton
                icon="message-text-outline"
                label={`Show the message with ${file.name}`}
                size={20}
                onPress={() => navigation.push('Channel', { channelId, messageId })}
              />
            }
            disabled={shareFile.isPending}
            onPress={() => (file.thumbnailUrl ? setOpenImage(file) : shareFile.mutate(file.id))}
          />
        )}
      />
      {openImage && <ImageViewer file={openImage} onClose={() => setOpenImage(null)} />}
    </Screen>
  );
}
