import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileAssetResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useShareStoredFile } from '../../hooks/Common/useFileSharing';
import { formatDateTime } from '../../utils/dates';
import { formatFileSize } from '../../utils/files';
import { joinDetails } from '../../utils/text';
import FileIcon from '../Common/FileIcon';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';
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
    <View style={styles.row}>
      <ListRow
        title={file.name}
        subtitle={
          shareFile.isPending
            ? 'Downloading…'
            : joinDetails(formatFileSize(file.sizeBytes), formatDateTime(file.createdAt))
        }
        leading={file.thumbnailUrl ? <Thumbnail file={file} /> : <FileIcon fileName={file.name} />}
        disabled={shareFile.isPending}
        onPress={file.thumbnailUrl ? onOpenImage : () => shareFile.mutate(file.id)}
        style={layout.fill}
      />
      <IconButton
        icon="message-text-outline"
        label={`Show the message with ${file.name}`}
        size={20}
        onPress={onShowMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});
