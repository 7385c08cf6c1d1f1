import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { FileAssetResponse } from '../../api/generated';
import { layout, motion, radius } from '../../config/theme';
import Thumbnail from '../Common/Thumbnail';

const MAX_EDGE = 240;
const MAX_ASPECT_RATIO = 2;

interface ImageAttachmentProps {
  file: FileAssetResponse;
  onPress: () => void;
  onLongPress: () => void;
}

/** Its size comes from the file's record, so the list does not move when the image loads. */
export default function ImageAttachment({
  file,
  onPress,
  onLongPress,
}: ImageAttachmentProps): ReactNode {
  const aspectRatio = Math.min(
    Math.max((file.width ?? 1) / (file.height ?? 1), 1 / MAX_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <Pressable
      role="button"
      aria-label={file.name}
      accessibilityHint="Opens the image"
      delayLongPress={motion.longPressDelay}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.frame,
        { aspectRatio, width: MAX_EDGE * Math.min(1, aspectRatio) },
        pressed && layout.pressed,
      ]}
    >
      <Thumbnail file={file} style={styles.image} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', marginTop: 6 },
  image: { width: '100%', height: '100%', borderRadius: radius.lg },
});
