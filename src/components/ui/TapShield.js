import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS } from './pressGuard';

const useShieldStore = create(() => ({ isUp: false }));

let timer;

/** Swallows the rest of a double tap, around controls whose presses `acceptPress` cannot see. */
export function raiseTapShield() {
  useShieldStore.setState({ isUp: true });
  clearTimeout(timer);
  timer = setTimeout(() => useShieldStore.setState({ isUp: false }), DOUBLE_TAP_MS);
}

export default function TapShield() {
  const { isUp } = useShieldStore();
  return isUp && <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
