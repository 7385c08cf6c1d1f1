import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { huddleStyles } from './styles/huddleStyles';
import AppText from '../../components/Common/AppText';
import ConfirmDialog from '../../components/Common/ConfirmDialog';
import IconButton from '../../components/Common/IconButton';
import CallControls from '../../components/Huddles/CallControls';
import CallEndedState from '../../components/Huddles/CallEndedState';
import CallStatusText from '../../components/Huddles/CallStatusText';
import ParticipantGrid from '../../components/Huddles/ParticipantGrid';
import PermissionNotice from '../../components/Huddles/PermissionNotice';
import { layout, MAX_BAR_FONT_SCALE } from '../../config/theme';
import { useHuddleController } from '../../hooks/Huddles/useHuddleController';
import { useHuddleTitle } from '../../hooks/Huddles/useHuddleTitle';
import { markHuddleScreenOpen, useHuddleStore } from '../../stores/huddleStore';
import type { ScreenProps } from '../../types/routes';

/** Closing this screen minimises the call. Only Leave ends it. */
export default function HuddleScreen({ navigation, route }: ScreenProps<'Huddle'>): ReactNode {
  const nextChannelId = route.params?.nextChannelId;
  const controller = useHuddleController();
  const title = useHuddleTitle();
  const { top } = useSafeAreaInsets();
  const { status, channelId, cameraFacing } = useHuddleStore();
  useFocusEffect(markHuddleScreenOpen);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function handleLeave(): void {
    navigation.goBack();
    controller.leave();
  }

  function openConversation(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    const isUnderneath =
      previousRoute?.name === 'Channel' &&
      Object.values(previousRoute.params ?? {}).includes(channelId);
    if (isUnderneath || !channelId) {
      navigation.goBack();
    } else {
      navigation.replace('Channel', { channelId });
    }
  }

  return (
    <View style={[huddleStyles.screen, { paddingTop: top }]}>
      <View style={huddleStyles.header}>
        <IconButton
          icon="chevron-down"
          label="Minimise"
          size={28}
          color="textPrimary"
          onPress={navigation.goBack}
        />
        <View style={layout.fill}>
          <AppText
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          <CallStatusText />
        </View>
        {cameraFacing && (
          <IconButton
            icon="camera-flip-outline"
            label="Switch camera"
            onPress={() => controller.setCamera(cameraFacing === 'user' ? 'environment' : 'user')}
          />
        )}
        <IconButton
          icon="message-text-outline"
          label="Open conversation"
          onPress={openConversation}
        />
      </View>
      {status === 'full' || status === 'failed' || status === 'disconnected' ? (
        <CallEndedState outcome={status} onClose={navigation.goBack} />
      ) : (
        <>
          <PermissionNotice />
          <ParticipantGrid />
          <CallControls onLeave={handleLeave} />
        </>
      )}
      {nextChannelId && (
        <ConfirmDialog
          isOpen
          title="Switch huddles?"
          message="You’ll leave this huddle to join the other one."
          cancelLabel="Stay"
          confirmLabel="Switch"
          onConfirm={() => controller.join(nextChannelId)}
          onClose={() => navigation.setParams({ nextChannelId: undefined })}
        />
      )}
    </View>
  );
}
