import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playEffect: effect =>
    trigger(FEEDBACK_TYPES[effect], { enableVibrateFallback: true }),
};
