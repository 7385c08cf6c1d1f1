import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATIONS_MS = { success: 3000, info: 4000, error: 5000 };

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  void HAPTICS[kind]();
}

export function showToast(
  type: keyof typeof TOAST_DURATIONS_MS,
  message: string,
  { detail, onPress }: { detail?: string; onPress?: () => void } = {},
): void {
  Toast.show({
    type,
    text1: message,
    text2: detail,
    visibilityTime: TOAST_DURATIONS_MS[type],
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(message);
  if (type !== 'info') {
    playHaptic(type);
  }
}

export async function copyText(text: string, confirmation: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  showToast('success', confirmation);
}
