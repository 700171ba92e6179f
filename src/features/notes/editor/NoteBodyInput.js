/** @jsxImportSource react */
import { useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { blurWithKeyboard, showSelection } from '../../../services/device/textInput';
import { cursorAt } from '../../../services/notes/draft';
import { keepFocus } from './keepFocus';
import { pressReturn } from './edits/pressReturn';

/** The only part of the editor that follows the body while typing, so a key redraws nothing else. */
export default function NoteBodyInput({ draft, mode, isTyping, onStart, onStop, onTypeAtEnd }) {
  const { ink, muted } = useColors();
  const input = useRef(null);
  const isEmptied = mode === 'readingLong';
  const text = useStore(draft, (state) => (isEmptied ? '' : state.text));
  const placed = useStore(draft, (state) => state.placed);
  // The reader has nothing to show of an empty note, so the hint stays.
  const isCovered = isEmptied || (mode === 'reading' && text !== '');
  const wasTyping = useRef(isTyping);
  // As the app gives it the focus, a phone reports the cursor from before the app placed it.
  const awaitsFocus = useRef(false);
  // After Return, a phone still reports the cursor from before the list's marker was added.
  const overtakenCursor = useRef(null);

  useLayoutEffect(() => {
    if (placed && mode === 'input') showSelection(input.current, draft.getState().selection);
  }, [draft, placed, mode]);

  useLayoutEffect(() => {
    if (isTyping === wasTyping.current) return;
    wasTyping.current = isTyping;
    awaitsFocus.current = isTyping && !input.current.isFocused();
    if (isTyping) input.current.focus();
    // A long note's input is gone before a phone can report its blur.
    else onStop(draft.getState().selection.end);
  }, [draft, isTyping, onStop]);

  useEffect(() => (isTyping ? blurWithKeyboard(input.current) : undefined), [isTyping]);

  const showCursor = () => showSelection(input.current, draft.getState().selection);

  function handleFocus() {
    // Android gave the first try to an input that had no text yet.
    if (awaitsFocus.current) showCursor();
    awaitsFocus.current = false;
    onStart();
  }

  function handleChange(typed) {
    const { text: before, selection } = draft.getState();
    const { end } = selection;
    const isReturn =
      typed[end] === '\n' && typed === `${before.slice(0, end)}\n${before.slice(end)}`;
    const continued = isReturn && pressReturn({ text: before, selection });
    awaitsFocus.current = false;
    overtakenCursor.current = continued ? end + 1 : null;
    if (continued) draft.rewrite(() => continued);
    else draft.type('body', typed, cursorAt(Math.max(0, end + typed.length - before.length)));
  }

  function handleSelectionChange({ nativeEvent: { selection } }) {
    const isOutdated = awaitsFocus.current || selection.end === overtakenCursor.current;
    overtakenCursor.current = null;
    if (!isOutdated) draft.select(selection);
  }

  const holdingText = {
    onChangeText: handleChange,
    onSelectionChange: handleSelectionChange,
    onFocus: handleFocus,
    onBlur: () => onStop(draft.getState().selection.end),
    onLayout: () => isTyping && showCursor(),
  };

  return (
    <TextInput
      // The emptied input is another one, which no key can reach the draft through.
      key={isEmptied}
      ref={input}
      multiline
      // Android brings no keyboard for `focus()` on an input that is only just mounting.
      autoFocus={isTyping}
      aria-label={t('notes.body')}
      placeholder={isCovered ? undefined : t('notes.bodyHint')}
      placeholderTextColor={muted}
      textAlignVertical="top"
      style={[styles.input, { color: ink }, isCovered && styles.covered]}
      value={text}
      onMouseDown={mode === 'input' ? undefined : keepFocus}
      {...(isEmptied ? { onFocus: onTypeAtEnd } : holdingText)}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    paddingHorizontal: 16,
    paddingVertical: 8,
    fontSize: 16,
    lineHeight: 24,
    outlineStyle: 'solid',
    outlineWidth: 0,
    pointerEvents: 'auto',
  },
  covered: { opacity: 0 },
});
