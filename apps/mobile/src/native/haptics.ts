import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../services/haptics.ts';

export const haptics: Haptics = {
  // The call rejects on a device without a vibrator.
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
};
