import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../../hooks/useColors';
import { cn } from '../../../utils/cn';

/** Wraps a long title, unless `isOneLine`. Return moves on, and makes no new line. */
export default function NoteTitleInput({ draft, isOneLine, onSubmit, ...props }) {
  const { t } = useTranslation();
  const { muted } = useColors();
  const title = useStore(draft, (text) => text.title);
  return (
    <TextInput
      multiline
      rows={isOneLine ? 1 : undefined}
      scrollEnabled={false}
      aria-label={t('notes.title')}
      placeholder={t('notes.title')}
      placeholderTextColor={muted}
      className={cn(
        'px-4 text-[20px] font-bold leading-[26px] text-ink web:outline-none',
        isOneLine ? 'my-2.5 overflow-hidden py-0' : 'py-2.5 web:[field-sizing:content]',
      )}
      value={title}
      enterKeyHint="next"
      // Phones read the first, and the web build the second.
      submitBehavior="submit"
      blurOnSubmit
      onChangeText={(text) => draft.type('title', text.replace(/[\r\n]+/g, ' '))}
      onSubmitEditing={onSubmit}
      {...props}
    />
  );
}
