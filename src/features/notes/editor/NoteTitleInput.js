/** @jsxImportSource react */
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { blurWithKeyboard } from '../../../services/device/textInput';

/** Wraps a long title, unless `isOneLine`. Return moves on, and makes no new line. */
export default function NoteTitleInput({ draft, isTyping, isOneLine, ...props }) {
  const { ink, muted } = useColors();
  const input = useRef(null);
  const title = useStore(draft, (state) => state.title);
  // Scaled here, since Android 14 scales large text by less, and a line's height must be known.
  const { fontScale } = useWindowDimensions();
  const [fontSize, lineHeight] = [20 * fontScale, 26 * fontScale];
  // Not `rows`: Android stays at one line when that is taken away.
  const maxHeight = isOneLine ? lineHeight : undefined;

  useEffect(() => (isTyping ? blurWithKeyboard(input.current) : undefined), [isTyping]);

  return (
    <TextInput
      ref={input}
      multiline
      allowFontScaling={false}
      scrollEnabled={false}
      aria-label={t('notes.title')}
      placeholder={t('notes.title')}
      placeholderTextColor={muted}
      style={[
        styles.title,
        { color: ink, fontSize, lineHeight, maxHeight },
        isOneLine && styles.oneLine,
      ]}
      value={title}
      enterKeyHint="next"
      // Phones read the first, and the web build the second.
      submitBehavior="submit"
      blurOnSubmit
      onChangeText={(typed) => draft.type('title', typed.replace(/[\r\n]+/g, ' '))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: 16,
    paddingVertical: 10,
    fontWeight: '700',
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
    fieldSizing: 'content',
  },
  oneLine: { marginVertical: 10, paddingVertical: 0 },
});
