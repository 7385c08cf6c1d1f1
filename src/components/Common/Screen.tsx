import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OfflineBanner from './OfflineBanner';
import { type ColorName, colors, layout } from '../../config/theme';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** An `ActionBar` or a `Composer`. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  fill?: ColorName;
  footerFill?: ColorName;
  /** What the offline banner says about this screen. */
  offlineMessage?: string;
}

export default function Screen({
  header,
  children,
  footer,
  fill = 'background',
  footerFill = 'background',
  offlineMessage,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const insetColor = colors[footer ? footerFill : fill];
  return (
    <View style={[layout.fill, { paddingBottom: bottomInset, backgroundColor: insetColor }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {header}
        <OfflineBanner message={offlineMessage} />
        <View style={[layout.fill, { backgroundColor: colors[fill] }]}>{children}</View>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}
