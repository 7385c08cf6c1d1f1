import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import HuddleBar from './HuddleBar';
import { layout } from '../../config/theme';
import { HuddleControllerContext } from '../../hooks/Huddles/useHuddleController';
import { useHuddleLifecycle } from '../../hooks/Huddles/useHuddleLifecycle';
import { selectActiveChannelId, useHuddleStore } from '../../stores/huddleStore';

interface HuddleHostProps {
  children: ReactNode;
}

/** Keeps a call running across screens, with a bar under them while it is minimised. */
export default function HuddleHost({ children }: HuddleHostProps): ReactNode {
  const controller = useHuddleLifecycle();
  const insets = useSafeAreaInsets();
  const isMinimized = useHuddleStore(
    (state) => selectActiveChannelId(state) !== null && !state.isScreenOpen,
  );
  // Screens avoid the keyboard on the assumption that they reach the bottom of the window.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const hasBar = isMinimized && !isKeyboardVisible;

  return (
    <HuddleControllerContext value={controller}>
      <SafeAreaInsetsContext value={hasBar ? { ...insets, bottom: 0 } : insets}>
        <View style={layout.fill}>{children}</View>
      </SafeAreaInsetsContext>
      {hasBar && <HuddleBar />}
    </HuddleControllerContext>
  );
}
