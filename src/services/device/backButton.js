import { BackHandler } from 'react-native';

/** Takes over Android's back button. Returns the way to give it back. */
export function captureBackButton(onBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack?.();
    return true;
  });
  return () => subscription.remove();
}
