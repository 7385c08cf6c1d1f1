import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useUploadProgressStore } from '../../stores/uploadProgressStore';
import type { LocalFile } from '../../types/files';
import { formatFileSize } from '../../utils/files';
import AppText from '../Common/AppText';
import FileIcon from '../Common/FileIcon';
import IconButton from '../Common/IconButton';
import PressableRow from '../Common/PressableRow';
import ProgressBar from '../Common/ProgressBar';

interface UploadRowProps {
  file: LocalFile;
  failureMessage: string | null;
  onRetry?: () => void;
  onRemove: () => void;
}

export default function UploadRow({
  file,
  failureMessage,
  onRetry,
  onRemove,
}: UploadRowProps): ReactNode {
  const sentFraction = useUploadProgressStore((fractions) => fractions[file.uri]);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <PressableRow style={styles.content}>
        <FileIcon fileName={file.name} />
        <View style={[layout.fill, !failureMessage && layout.stack]}>
          <View style={!isLargeText && layout.spreadRow}>
            <AppText variant="bodyMedium" numberOfLines={1} style={layout.shrink}>
              {file.name}
            </AppText>
            {!failureMessage && (
              <AppText variant="caption" color="textMuted" isTabular style={styles.progress}>
                {formatProgress(file, sentFraction)}
              </AppText>
            )}
          </View>
          {failureMessage ? (
            <AppText aria-live="polite" variant="label" color="danger">
              {failureMessage}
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
      {failureMessage !== null && onRetry && (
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
        label={`${failureMessage ? 'Dismiss' : 'Cancel'} ${file.name}`}
        size={22}
        // The server stores a file that it has fully received, even if the request is aborted.
        isDisabled={sentFraction === 1}
        onPress={onRemove}
      />
    </View>
  );
}

function formatProgress({ sizeBytes }: LocalFile, sentFraction: number | undefined): string {
  if (sentFraction === undefined) {
    return 'Waiting';
  }
  return sentFraction === 1
    ? 'Saving…'
    : `${Math.floor(sentFraction * 100)}% of ${formatFileSize(sizeBytes)}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, minHeight: 64, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  progress: { flexShrink: 0 },
});
