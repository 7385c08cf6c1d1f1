import type { ReactNode } from 'react';

import type { FileAssetResponse } from '../../api/generated';
import { useShareStoredFile } from '../../hooks/Common/useFileSharing';
import { formatDateTime } from '../../utils/dates';
import { formatFileSize } from '../../utils/files';
import { joinDetails } from '../../utils/text';
import ButtonRow from '../Common/ButtonRow';
import FileIcon from '../Common/FileIcon';
import IconButton from '../Common/IconButton';
import Thumbnail from '../Common/Thumbnail';

interface ChannelFileRowProps {
  file: FileAssetResponse;
  onOpenImage: () => void;
  onShowMessage: () => void;
}

export default function ChannelFileRow({
  file,
  onOpenImage,
  onShowMessage,
}: ChannelFileRowProps): ReactNode {
  const shareFile = useShareStoredFile();
  return (
    <ButtonRow
      title={file.name}
      subtitle={
        shareFile.isPending
          ? 'Downloading…'
          : joinDetails(formatFileSize(file.sizeBytes), formatDateTime(file.createdAt))
      }
      leading={file.thumbnailUrl ? <Thumbnail file={file} /> : <FileIcon fileName={file.name} />}
      disabled={shareFile.isPending}
      onPress={file.thumbnailUrl ? onOpenImage : () => shareFile.mutate(file.id)}
      button={
        <IconButton
          icon="message-text-outline"
          label={`Show the message with ${file.name}`}
          size={20}
          onPress={onShowMessage}
        />
      }
    />
  );
}
