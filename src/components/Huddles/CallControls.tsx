import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CallControl from './CallControl';
import { colors, radius, spacing } from '../../config/theme';
import { useHuddleController } from '../../hooks/Huddles/useHuddleController';
import { useHuddleStore } from '../../stores/huddleStore';

interface CallControlsProps {
  onLeave: () => void;
}

export default function CallControls({ onLeave }: CallControlsProps): ReactNode {
  const controller = useHuddleController();
  const { bottom } = useSafeAreaInsets();
  const { status, permissions, isMuted, cameraFacing, isSpeakerOn } = useHuddleStore();
  const isJoined = status === 'joined';

  return (
    <View style={[styles.controls, { paddingBottom: Math.max(bottom + spacing.xs, spacing.md) }]}>
      <CallControl
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={isMuted ? 'Mic off' : 'Mic on'}
        variant={isMuted ? 'off' : 'on'}
        isDisabled={!isJoined || !permissions.hasMicrophone}
        onPress={() => controller.setMuted(!isMuted)}
      />
      <CallControl
        icon={cameraFacing ? 'video' : 'video-off-outline'}
        label={cameraFacing ? 'Camera on' : 'Camera off'}
        variant={cameraFacing ? 'on' : 'off'}
        isDisabled={!isJoined || !permissions.hasCamera}
        onPress={() => controller.setCamera(cameraFacing ? null : 'user')}
      />
      <CallControl
        icon={isSpeakerOn ? 'volume-high' : 'volume-low'}
        label={isSpeakerOn ? 'Speaker on' : 'Speaker off'}
        variant={isSpeakerOn ? 'on' : 'off'}
        isDisabled={!isJoined}
        onPress={() => controller.setSpeakerOn(!isSpeakerOn)}
      />
      <CallControl icon="phone-hangup" label="Leave" variant="danger" onPress={onLeave} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
});
