import { useState } from 'react';
import { View } from 'react-native';
import SearchField from '../../../components/ui/SearchField';
import Sheet from '../../../components/ui/Sheet';
import SwitchRow from '../../../components/ui/SwitchRow';
import { useNoteSearch } from '../../../hooks/queries/noteList';
import { t } from '../../../locales';
import NoteList from '../list/NoteList';

/** `onPick(noteId, isWholeSeries)`. */
export default function NotePickerSheet({ offersSeries, onPick, onClose }) {
  const [notes, search] = useNoteSearch();
  const [isWholeSeries, setIsWholeSeries] = useState(false);

  function handlePress(note) {
    onClose();
    onPick(note.id, isWholeSeries);
  }

  return (
    <Sheet isTall title={t('minutes.link.existing')} onClose={onClose}>
      {offersSeries && (
        <SwitchRow
          label={t('minutes.link.wholeSeries')}
          value={isWholeSeries}
          onChange={setIsWholeSeries}
        />
      )}
      <View className="px-4 py-3">
        <SearchField label={t('notes.search')} onSearch={search} />
      </View>
      <NoteList notes={notes} clearance={16} onPress={handlePress} />
    </Sheet>
  );
}
