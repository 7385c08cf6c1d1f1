import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, layout, MAX_BAR_FONT_SCALE, radius, spacing } from '../../config/theme';
import type { LocalFile } from '../../types/files';
import { formatFileSize } from '../../utils/files';
import AppText from '../Common/AppText';
import FileIcon from '../Common/FileIcon';
import IconButton from '../Common/IconButton';

interface PickedFileListProps {
  files: readonly LocalFile[];
  onRemove: (file: LocalFile) => void;
}

export default function PickedFileList({ files, onRemove }: PickedFileListProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layout.row}
    >
      {files.map((file) => (
        <View key={file.uri} style={[layout.row, styles.file]}>
          <FileIcon fileName={file.name} />
          <View style={layout.shrink}>
            <AppText
              variant="label"
              weight="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              ellipsizeMode="middle"
            >
              {file.name}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color="textMuted">
              {formatFileSize(file.sizeBytes)}
            </AppText>
          </View>
          <IconButton
            icon="close"
            label={`Remove ${file.name}`}
            size={18}
            onPress={() => onRemove(file)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  file: {
    maxWidth: 240,
    paddingLeft: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
});
