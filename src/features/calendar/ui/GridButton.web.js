import { StyleSheet, unstable_createElement as createDomElement } from 'react-native-web';

const PRESSED = { $$css: true, pressed: 'active:opacity-70' };

/** A browser's own button already has the focus, keys and pressed state that Pressable rebuilds. */
export default function GridButton({ style, onPress, onPressIn, ...props }) {
  return createDomElement('button', {
    ...props,
    role: 'button',
    style: [styles.button, PRESSED, style],
    onClick: onPress,
    onPointerDown: onPressIn,
  });
}

const styles = StyleSheet.create({
  button: { display: 'flex', flexDirection: 'column', minWidth: 0, cursor: 'pointer' },
});
