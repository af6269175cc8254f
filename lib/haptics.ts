import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const FEELS = {
  select: () => Haptics.selectionAsync(),
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** A phone without a motor simply gives none. */
export function haptic(feel: keyof typeof FEELS) {
  if (Platform.OS !== 'web') FEELS[feel]().catch(() => {});
}
