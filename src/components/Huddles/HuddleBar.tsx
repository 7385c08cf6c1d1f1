import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CallStatusText from './CallStatusText';
import { colors, layout, spacing, MAX_BAR_FONT_SCALE } from '../../config/theme';
import { useHuddleController } from '../../hooks/Huddles/useHuddleController';
import { useHuddleTitle } from '../../hooks/Huddles/useHuddleTitle';
import { useHuddleStore } from '../../stores/huddleStore';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import IconButton from '../Common/IconButton';
import PressableRow from '../Common/PressableRow';

export default function HuddleBar(): ReactNode {
  const navigation = useNavigation();
  const controller = useHuddleController();
  const title = useHuddleTitle();
  const { bottom } = useSafeAreaInsets();
  const isMuted = useHuddleStore((state) => state.isMuted);
  const canSpeak = useHuddleStore(
    ({ status, permissions }) => status === 'joined' && permissions.hasMicrophone,
  );

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <PressableRow
        aria-label={`${title}, open`}
        onPress={() =>
          navigation.dispatch(CommonActions.navigate('Workspace', { screen: 'Huddle' }))
        }
        style={layout.fill}
      >
        <Icon name="waveform" color="success" />
        <View style={layout.fill}>
          <AppText
            variant="label"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          <CallStatusText />
        </View>
      </PressableRow>
      <IconButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={isMuted ? 'Unmute' : 'Mute'}
        color="textPrimary"
        isDisabled={!canSpeak}
        onPress={() => controller.setMuted(!isMuted)}
      />
      <IconButton
        icon="phone-hangup"
        label="Leave huddle"
        color="danger"
        onPress={() => controller.leave()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    backgroundColor: colors.successSubtle,
  },
});
