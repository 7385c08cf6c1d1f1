import { type ReactNode, useState } from 'react';

import type { FileAssetResponse } from '../../api/generated';
import ChannelFileRow from '../../components/Chat/ChannelFileRow';
import EmptyState from '../../components/Common/EmptyState';
import ImageViewer from '../../components/Common/ImageViewer';
import ListIllustration from '../../components/Common/ListIllustration';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useChannelFiles } from '../../hooks/Chat/useChannelSettings';
import type { ScreenProps } from '../../types/routes';

export default function ChannelFilesScreen({
  navigation,
  route,
}: ScreenProps<'ChannelFiles'>): ReactNode {
  const { channelId } = route.params;
  const files = useChannelFiles(channelId);
  const label = useChannelLabel(channelId);
  const [openImage, setOpenImage] = useState<FileAssetResponse | null>(null);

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
          <ChannelFileRow
            file={file}
            onOpenImage={() => setOpenImage(file)}
            onShowMessage={() => navigation.push('Channel', { channelId, messageId })}
          />
        )}
      />
      {openImage && <ImageViewer file={openImage} onClose={() => setOpenImage(null)} />}
    </Screen>
  );
}
