import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useHuddleController } from '../../hooks/Huddles/useHuddleController';
import { useHuddleStore } from '../../stores/huddleStore';
import Banner from '../Common/Banner';

export default function PermissionNotice(): ReactNode {
  const { hasMicrophone, hasCamera } = useHuddleStore(({ permissions }) => permissions);
  const controller = useHuddleController();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  if (hasMicrophone && hasCamera) {
    return null;
  }

  function openSettings(): void {
    setHasOpenedSettings(true);
    void Linking.openSettings();
  }

  function handleRejoin(): void {
    setHasOpenedSettings(false);
    void controller.rejoin();
  }

  const listenOnlyReason = hasCamera
    ? 'Microphone access is turned off.'
    : 'Microphone and camera access are turned off.';
  return (
    <View style={styles.notice}>
      <Banner
        isInset
        tone="warning"
        icon={hasMicrophone ? 'video-off-outline' : 'microphone-off'}
        title={hasMicrophone ? 'You joined with audio only' : 'You joined to listen only'}
        message={hasMicrophone ? 'Camera access is turned off.' : listenOnlyReason}
        action={
          hasOpenedSettings
            ? { label: 'Rejoin', onPress: handleRejoin }
            : { label: 'Settings', onPress: openSettings }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
