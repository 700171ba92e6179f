/** @jsxImportSource react */
import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import { create } from 'zustand';
import { useColors } from '../../hooks/useColors';

const useFontStore = create(() => ({ isLoaded: false }));

export function loadIconFont() {
  Ionicons.loadFont().then(() => useFontStore.setState({ isLoaded: true }), console.error);
}

/**
 * `color` names a token. Icons are hidden from screen readers: their controls carry the names.
 * It draws the glyph itself, since the library's component is three deep and loads the font late.
 */
export default function Icon({ name, size = 20, color = 'muted', style, testID }) {
  const { isLoaded } = useFontStore();
  const glyph = { fontFamily: Ionicons.getFontFamily(), fontSize: size, color: useColors()[color] };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[glyph, style]}
      testID={testID}
    >
      {isLoaded && String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}
