/** @jsxImportSource react */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { acceptPress } from '../../../components/ui/pressGuard';
import { noteTouch } from '../utils/gridTouch';

/**
 * A light button inside a `TouchGrid`. TalkBack, keyboards and browsers click it, and VoiceOver
 * taps it. The pragma above, which the grids' files share, skips NativeWind's wrapper around every
 * element, and with it `className`.
 */
export default function GridButton({ name, isToday, style, onPress, children }) {
  const [isPressed, setIsPressed] = useState(false);

  function handleClick(event) {
    event.stopPropagation();
    if (acceptPress(event)) onPress(event);
  }

  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={name}
      aria-current={isToday ? 'date' : undefined}
      style={isPressed ? [style, styles.pressed] : style}
      onStartShouldSetResponderCapture={(event) => noteTouch(event, onPress, setIsPressed)}
      onAccessibilityTap={handleClick}
      onClick={handleClick}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
