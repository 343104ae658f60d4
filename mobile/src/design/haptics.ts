import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  logged: () => notificationAsync(NotificationFeedbackType.Success),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
  selected: () => selectionAsync(),
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
};

export function playHaptic(event: keyof typeof HAPTICS): void {
  void HAPTICS[event]();
}
