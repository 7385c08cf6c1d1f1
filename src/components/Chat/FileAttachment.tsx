import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { messageStyles } from './styles/messageStyles';
import type { FileAssetResponse } from '../../api/generated';
import { colors, layout, motion } from '../../config/theme';
import { useShareStoredFile } from '../../hooks/Common/useFileSharing';
import { formatFileSize, getFileExtension } from '../../utils/files';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import FileIcon from '../Common/FileIcon';
import Icon from '../Common/Icon';

interface FileAttachmentProps {
  file: FileAssetResponse;
  onLongPress: () => void;
}

export default function FileAttachment({ file, onLongPress }: FileAttachmentProps): ReactNode {
  const shareFile = useShareStoredFile();
  return (
    <Pressable
      role="button"
      aria-label={file.name}
      accessibilityHint="Downloads the file"
      disabled={shareFile.isPending}
      delayLongPress={motion.longPressDelay}
      onPress={() => shareFile.mutate(file.id)}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        messageStyles.card,
        messageStyles.cardRow,
        pressed && layout.pressed,
      ]}
    >
      <FileIcon fileName={file.name} fill="background" />
      <View style={layout.fill}>
        <AppText variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(getFileExtension(file.name).toUpperCase(), formatFileSize(file.sizeBytes))}
        </AppText>
      </View>
      {shareFile.isPending ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name="tray-arrow-down" color="textMuted" />
      )}
    </Pressable>
  );
}
