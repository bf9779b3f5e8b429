import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics'

export function playSnapHaptic(): void {
  void selectionAsync()
}

export function playCaptureHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium)
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success)
}
