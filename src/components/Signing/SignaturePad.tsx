import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../config/theme';

// The coordinates in which the server reads a path, whatever the pad's size on screen.
const PAD = { width: 1100, height: 500 };
const STROKE_WIDTH = 6.5;

export const SIGNATURE_ASPECT_RATIO = PAD.width / PAD.height;

interface SignaturePadProps {
  /** An SVG path of absolute M and L commands. */
  path: string;
  /** Receives the commands to append to `path`. */
  onDraw: (commands: string) => void;
}

/** Fills its parent, which must have the aspect ratio `SIGNATURE_ASPECT_RATIO`. */
export default function SignaturePad({ path, onDraw }: SignaturePadProps): ReactNode {
  const [scale, setScale] = useState(1);

  function formatPoint({ x, y }: { x: number; y: number }): string {
    return `${Math.round(clamp(x * scale, 0, PAD.width))} ${Math.round(clamp(y * scale, 0, PAD.height))}`;
  }

  const drawGesture = Gesture.Pan()
    .withTestId('signature-pad')
    .runOnJS(true)
    // Activating at once keeps the surrounding form from scrolling.
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => onDraw(`M${formatPoint(event)}L${formatPoint(event)}`))
    .onUpdate((event) => onDraw(`L${formatPoint(event)}`));

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        aria-label="Signature pad"
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setScale(PAD.width / event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
          <Path
            d={path}
            fill="none"
            stroke={colors.textPrimary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
