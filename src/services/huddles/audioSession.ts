import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { colors } from '../../config/theme';

/** Resolves with a function that ends the session. */
export async function startAudioSession(hasMicrophone: boolean): Promise<() => void> {
  const needsService = Platform.OS === 'android';
  if (needsService) {
    await startForegroundService(hasMicrophone);
  }
  // The video mode plays through the speaker unless a headset is connected.
  InCallManager.start({ media: 'video' });
  return () => {
    InCallManager.stop();
    if (needsService) {
      void BackgroundService.stop();
    }
  };
}

export function setSpeakerOn(isSpeakerOn: boolean): void {
  InCallManager.setForceSpeakerphoneOn(isSpeakerOn);
}

/** Without it, Android silences the microphone when the app leaves the screen. */
function startForegroundService(hasMicrophone: boolean): Promise<void> {
  const runUntilStopped = (): Promise<void> => new Promise(() => undefined);
  return BackgroundService.start(runUntilStopped, {
    taskName: 'Huddle',
    taskTitle: 'You’re in a huddle',
    taskDesc: 'Tap to return to Crewlane.',
    taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
    color: colors.accent,
    // Android refuses the microphone type to an app without that permission.
    foregroundServiceType: [hasMicrophone ? 'microphone' : 'mediaPlayback'],
  });
}
