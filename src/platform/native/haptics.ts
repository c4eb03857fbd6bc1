import { trigger } from 'react-native-haptic-feedback';
import type { HapticCue } from '../platformServices';

const FEEDBACK_TYPES = {
  tap: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function triggerHaptic(cue: HapticCue): void {
  trigger(FEEDBACK_TYPES[cue], { enableVibrateFallback: true });
}
