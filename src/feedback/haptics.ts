import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

function play(type: NotificationFeedbackType): void {
  // Some phones cannot vibrate, and the screen says the same thing anyway.
  notificationAsync(type).catch(() => undefined);
}

export const haptics = {
  saved: (): void => play(NotificationFeedbackType.Success),
  refused: (): void => play(NotificationFeedbackType.Error),
};
