import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarPalette, colors, fontWeights, layout } from '../../config/theme';
import { getInitials } from '../../utils/text';

const MIN_SIZE_FOR_TWO_INITIALS = 32;

interface AvatarProps {
  id: string;
  name: string;
  size: number;
  imageUrl?: string | null;
  /** People are circles, and workspaces and companies are tiles. */
  shape?: 'circle' | 'tile';
}

export default function Avatar({
  id,
  name,
  size,
  imageUrl,
  shape = 'circle',
}: AvatarProps): ReactNode {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: size / (shape === 'circle' ? 2 : 4),
    backgroundColor: avatarPalette[hash % avatarPalette.length],
  };
  return (
    <View aria-hidden style={[layout.center, styles.avatar, shapeStyle]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: Math.max(12, size * 0.36) }]}
      >
        {getInitials(name, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2)}
      </Text>
      {imageUrl && (
        <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden' },
  initials: { color: colors.textPrimary, fontWeight: fontWeights.semibold },
});
