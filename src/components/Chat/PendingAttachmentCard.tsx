import type { ReactNode } from 'react';
import { View } from 'react-native';

import { messageStyles } from './styles/messageStyles';
import { layout } from '../../config/theme';
import { useUploadProgressStore } from '../../stores/uploadProgressStore';
import type { PendingAttachment } from '../../types/outbox/chat';
import AppText from '../Common/AppText';
import FileIcon from '../Common/FileIcon';
import IconButton from '../Common/IconButton';
import ProgressBar from '../Common/ProgressBar';

interface PendingAttachmentCardProps {
  attachment: PendingAttachment;
  onCancel: () => void;
}

export default function PendingAttachmentCard({
  attachment: { file, fileId },
  onCancel,
}: PendingAttachmentCardProps): ReactNode {
  const sentFraction = useUploadProgressStore((fractionsByUri) => fractionsByUri[file.uri] ?? 0);
  return (
    <View style={[messageStyles.card, messageStyles.cardRow]}>
      <FileIcon fileName={file.name} fill="background" />
      <View style={[layout.fill, layout.stack]}>
        <AppText
          variant="bodyMedium"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {file.name}
        </AppText>
        <ProgressBar
          label={`Uploading ${file.name}`}
          fraction={fileId ? 1 : sentFraction}
          height={4}
        />
      </View>
      <IconButton icon="close" label={`Cancel sending ${file.name}`} size={20} onPress={onCancel} />
    </View>
  );
}
