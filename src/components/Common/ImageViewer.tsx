import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import AppText from './AppText';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';
import Overlay from './Overlay';
import type { FileAssetResponse } from '../../api/generated';
import { colors, layout, MAX_BAR_FONT_SCALE } from '../../config/theme';
import { useShareStoredFile } from '../../hooks/Common/useFileSharing';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ImageViewerProps {
  file: FileAssetResponse;
  onClose: () => void;
}

/** Shows an image on the whole screen for as long as it is mounted. */
export default function ImageViewer({ file, onClose }: ImageViewerProps): ReactNode {
  const shareFile = useShareStoredFile();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function centerImage(): void {
    'worklet';
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan()
      .onChange(({ changeX, changeY }) => {
        offsetX.set(offsetX.get() + changeX);
        offsetY.set(offsetY.get() + changeY);
      })
      .onEnd(() => scale.get() === 1 && centerImage()),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
        centerImage();
      }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <Overlay position="center" scrim="surfaceSunken" onClose={onClose}>
      <HeaderBar>
        <IconButton icon="close" label="Close" color="textPrimary" onPress={onClose} />
        <AppText
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={layout.fill}
        >
          {file.name}
        </AppText>
        <IconButton
          icon="export-variant"
          label="Save or share"
          isDisabled={shareFile.isPending}
          onPress={() => shareFile.mutate(file.id)}
        />
      </HeaderBar>
      <GestureDetector gesture={gesture}>
        <View style={styles.viewport}>
          <Animated.View style={[layout.fill, zoomStyle]}>
            <Image
              source={{ uri: file.storageUrl, cacheKey: file.id }}
              cachePolicy="memory"
              contentFit="contain"
              alt={file.name}
              style={layout.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceSunken },
});
