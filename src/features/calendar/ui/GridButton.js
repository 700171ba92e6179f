/** @jsxImportSource react */
import { Pressable, StyleSheet } from 'react-native';

/**
 * The grids' `Tap`. The pragma above, which the grids' files share, skips NativeWind's wrapper
 * around every element, and with it `className`.
 */
export default function GridButton({ style, ...props }) {
  return (
    <Pressable
      role="button"
      // eslint-disable-next-line no-restricted-syntax -- NativeWind never sees this one.
      style={({ pressed }) => (pressed ? [style, styles.pressed] : style)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
