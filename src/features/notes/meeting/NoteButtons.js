import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';

/** The first button is the event's main action: its date's note, or with none yet a new one. */
export default function NoteButtons({ target, ownNoteId, hasMinutes, onLink }) {
  const open = useOpen();
  const buttons = [
    ownNoteId && ['minutes.openNote', 'document-text', () => open.note({ id: ownNoteId })],
    ['minutes.link.new', 'add', () => open.newNote(target)],
    ['minutes.link.existing', 'link', onLink],
    hasMinutes && ['minutes.title', 'documents-outline', () => open.minutes(target)],
  ].filter(Boolean);
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pt-4">
      {buttons.map(([label, icon, onPress], place) => (
        <Button
          key={label}
          look={place === 0 ? 'filled' : 'tinted'}
          icon={icon}
          label={t(label)}
          className="min-w-[48%] grow"
          onPress={onPress}
        />
      ))}
    </View>
  );
}
