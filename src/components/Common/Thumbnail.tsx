import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet } from 'react-native';

import type { FileAssetResponse } from '../../api/generated';
import { colors, radius } from '../../config/theme';

interface ThumbnailProps {
  file: FileAssetResponse;
  style?: StyleProp<ImageStyle>;
}

export default function Thumbnail({ file, style }: ThumbnailProps): ReactNode {
  // The signed address changes with each response, so the id is the cache key.
  const source = { uri: file.thumbnailUrl ?? undefined, cacheKey: `${file.id}-thumbnail` };
  return <Image source={source} recyclingKey={file.id} style={[styles.thumbnail, style]} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radius.lg, backgroundColor: colors.surface },
});
