import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor must not fail the action that the feedback accompanies.
function ignoreError() {}

export const haptics = {
  notifyTick() {
    selectionAsync().catch(ignoreError);
  },

  notifySuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },
};
