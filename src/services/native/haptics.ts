import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticFeedback, HapticsService } from '../device/device-services';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
  selection: HapticFeedbackTypes.impactLight,
};

export const haptics: HapticsService = {
  playFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
