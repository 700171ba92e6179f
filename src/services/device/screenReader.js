import { AccessibilityInfo } from 'react-native';

/**
 * iOS has no live regions, and Android none on text. The words wait their turn, or the change of
 * screen that often comes with them would cut them off.
 */
export const announce = (words) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });

export const isScreenReaderOn = () => AccessibilityInfo.isScreenReaderEnabled();
