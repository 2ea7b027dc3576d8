import * as Haptics from 'expo-haptics';

/** A phone with no vibration motor rejects these, which is no reason to fail a save. */
function play(feedback: () => Promise<void>): void {
  feedback().catch(() => {});
}

export const haptics = {
  choice: (): void => play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void => play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: (): void => play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
