import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useColors } from '../../../hooks/useColors';
import { insertWords } from '../utils/insertWords';

/** Holds the body itself, so that a key press redraws nothing else. */
export default function NoteBodyInput({ ref, initialText, autoFocus, onChange }) {
  const { t } = useTranslation();
  const { muted } = useColors();
  const input = useRef(null);
  const [text, setText] = useState(initialText);
  const latest = useRef(initialText);
  const cursor = useRef(initialText.length);
  // Set only after dictation. The rest of the time the cursor is the system's alone.
  const [selection, setSelection] = useState(undefined);

  function update(next, nextSelection) {
    latest.current = next;
    setText(next);
    setSelection(nextSelection);
    onChange(next);
  }

  useImperativeHandle(ref, () => ({
    focus: () => input.current.focus(),
    /** Returns `write(words)`, which replaces its last words, or gives false once the user types. */
    beginInsertion() {
      const base = latest.current;
      const place = cursor.current;
      let expected = base;
      return (words) => {
        if (latest.current !== expected) return false;
        const inserted = insertWords(base, place, words);
        expected = inserted.text;
        cursor.current = inserted.cursor;
        update(inserted.text, { start: inserted.cursor, end: inserted.cursor });
        return true;
      };
    },
  }));

  return (
    <TextInput
      ref={input}
      multiline
      autoFocus={autoFocus}
      aria-label={t('notes.body')}
      placeholder={t('notes.bodyHint')}
      placeholderTextColor={muted}
      textAlignVertical="top"
      className="flex-1 px-4 py-3 text-[16px] leading-[24px] text-ink web:outline-none"
      value={text}
      selection={selection}
      onChangeText={(next) => update(next, undefined)}
      onSelectionChange={({ nativeEvent }) => {
        cursor.current = nativeEvent.selection.end;
        if (selection) setSelection(undefined);
      }}
    />
  );
}
