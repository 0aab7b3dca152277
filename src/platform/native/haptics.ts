import HapticFeedback from 'react-native-haptic-feedback';

export function triggerHaptic(strength: 'light' | 'heavy'): void {
  HapticFeedback.trigger(strength === 'light' ? 'impactLight' : 'impactHeavy');
}
