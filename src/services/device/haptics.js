import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

// A phone with no motor, or a browser, just stays still.
export const tapHaptic = () => impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
