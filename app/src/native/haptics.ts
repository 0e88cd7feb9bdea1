import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tap. A device with no motor stays still. */
export function tapHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
