import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../../hooks/useColors';
import { cn } from '../../../utils/cn';
import { insertWords } from './insertWords';
import { keepFocus } from './keepFocus';
import { appendAction, continueList, toggleAction } from './lineEdits';

// A browser's input counts a line break as one character, whatever it was given.
const withPlainBreaks = (text) => text.replace(/\r\n?/g, '\n');

/** The only part of the editor that follows the body while typing, so a key redraws nothing else. */
export default function NoteBodyInput({ ref, draft, mode, isTyping, onStart, onStop }) {
  const { t } = useTranslation();
  const { muted } = useColors();
  const input = useRef(null);
  const isEmptied = mode === 'readingLong';
  const body = useStore(draft, (text) => (isEmptied ? '' : text.body));
  // The reader has nothing to show of an empty note, so the hint stays.
  const isCovered = isEmptied || (mode === 'reading' && body !== '');
  const [autoFocus] = useState(isTyping);
  const wasTyping = useRef(isTyping);
  // Null until the user has been in the text.
  const cursor = useRef(null);
  // After Return, a phone still reports the cursor from before the list's marker was added.
  const overtakenCursor = useRef(null);
  // Set only when the app moves the cursor. The rest of the time it is the system's alone.
  const [selection, setSelection] = useState(undefined);

  useLayoutEffect(() => {
    if (isTyping && !wasTyping.current) input.current.focus();
    // A long note's input is gone before a phone can report its blur.
    if (!isTyping && wasTyping.current) onStop(cursor.current);
    wasTyping.current = isTyping;
  }, [isTyping, onStop]);

  function readInput() {
    const text = withPlainBreaks(draft.getState().body);
    return { text, place: Math.min(cursor.current ?? Infinity, text.length) };
  }

  function placeCursor(place) {
    cursor.current = place;
    setSelection({ start: place, end: place });
  }

  function apply(edit, run) {
    draft.edit({ body: edit.text }, run);
    placeCursor(edit.cursor);
  }

  /** `offset` counts in the stored body. With none, the cursor goes to its end. */
  const moveTo = (offset) =>
    placeCursor(withPlainBreaks(draft.getState().body.slice(0, offset)).length);

  function typeAt(offset) {
    moveTo(offset);
    onStart();
  }

  useImperativeHandle(ref, () => ({
    moveTo,
    typeAt,
    toggleAction() {
      const { text, place } = readInput();
      // With the keyboard down no cursor shows, so there is no current line to turn.
      apply(isTyping ? toggleAction(text, place) : appendAction(text));
      onStart();
    },
    /** Returns `write(words)`, which replaces its last words, or gives false once the user types. */
    beginInsertion() {
      const { text, place } = readInput();
      let expected = draft.getState().body;
      return function write(words) {
        if (draft.getState().body !== expected) return false;
        const inserted = insertWords(text, place, words);
        expected = inserted.text;
        apply(inserted, write);
        return true;
      };
    },
  }));

  function handleChange(next) {
    const { text, place } = readInput();
    const listed = continueList(text, next, place);
    overtakenCursor.current = listed && place + 1;
    if (listed) {
      apply(listed);
    } else {
      cursor.current = Math.max(0, place + next.length - text.length);
      setSelection(undefined);
      draft.type('body', next);
    }
  }

  function handleSelectionChange({ nativeEvent }) {
    const { end } = nativeEvent.selection;
    const isOvertaken = end === overtakenCursor.current;
    overtakenCursor.current = null;
    if (isOvertaken) return;
    cursor.current = end;
    if (selection) setSelection(undefined);
  }

  const holdingText = {
    selection,
    onChangeText: handleChange,
    onSelectionChange: handleSelectionChange,
    onFocus: onStart,
    onBlur: () => onStop(cursor.current),
  };

  return (
    <TextInput
      // The emptied input is another one, which no key can reach the draft through.
      key={isEmptied}
      ref={input}
      multiline
      autoFocus={autoFocus && isTyping}
      aria-label={t('notes.body')}
      placeholder={isCovered ? undefined : t('notes.bodyHint')}
      placeholderTextColor={muted}
      textAlignVertical="top"
      className={cn(
        'flex-1 px-4 py-2 text-[16px] leading-[24px] text-ink web:!pointer-events-auto web:outline-none',
        isCovered && 'opacity-0',
      )}
      value={withPlainBreaks(body)}
      onMouseDown={mode === 'input' ? undefined : keepFocus}
      {...(isEmptied ? { onFocus: () => typeAt() } : holdingText)}
    />
  );
}
