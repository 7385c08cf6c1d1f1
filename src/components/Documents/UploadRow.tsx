import type { ReactNode } from 'react';
import { View } from 'react-native';

import { entryRowStyles } from './styles/entryRowStyles';
import { layout } from '../../config/theme';
import { type DocumentUpload, removeDocumentUpload } from '../../stores/documentUploadStore';
import { formatFileSize } from '../../utils/files';
import AppText from '../Common/AppText';
import FileIcon from '../Common/FileIcon';
import IconButton from '../Common/IconButton';
import PressableRow from '../Common/PressableRow';
import ProgressBar from '../Common/ProgressBar';

interface UploadRowProps {
  upload: DocumentUpload;
  onRetry: () => void;
}

export default function UploadRow({ upload, onRetry }: UploadRowProps): ReactNode {
  const { file, sentFraction, failure } = upload;
  return (
    <View style={entryRowStyles.row}>
      <PressableRow style={entryRowStyles.content}>
        <FileIcon fileName={file.name} />
        <View style={[layout.fill, !failure && layout.stack]}>
          <View style={layout.row}>
            <AppText variant="bodyMedium" numberOfLines={1} style={layout.fill}>
              {file.name}
            </AppText>
            {!failure && (
              <AppText variant="caption" color="textMuted" isTabular>
                {sentFraction === null
                  ? 'Waiting'
                  : `${Math.round(sentFraction * 100)}% of ${formatFileSize(file.sizeBytes)}`}
              </AppText>
            )}
          </View>
          {failure ? (
            <AppText aria-live="polite" variant="label" color="danger">
              {failure.message}
            </AppText>
          ) : (
            <ProgressBar
              label={`Uploading ${file.name}`}
              fraction={sentFraction ?? 0}
              height={4}
              trackColor="border"
            />
          )}
        </View>
      </PressableRow>
      {failure?.canRetry && (
        <IconButton
          icon="refresh"
          label={`Retry ${file.name}`}
          size={22}
          color="accentText"
          onPress={onRetry}
        />
      )}
      <IconButton
        icon="close"
        label={`${failure ? 'Dismiss' : 'Cancel'} ${file.name}`}
        size={22}
        onPress={() => removeDocumentUpload(upload)}
      />
    </View>
  );
}
