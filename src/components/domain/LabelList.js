import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldText, searchWords } from '../../utils/text';
import ChoiceRow from '../ui/ChoiceRow';
import Dot from '../ui/Dot';
import EmptyState from '../ui/EmptyState';
import SearchField from '../ui/SearchField';
import Sheet from '../ui/Sheet';

/** Every category or tag, to search and pick one from. `chosen` is a set of ids. */
export default function LabelList({ kind, labels, chosen, onToggle, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const names = labels.map(({ name }) => foldText(name));
  const words = searchWords(query);
  const found = labels.filter((_, index) => words.every((word) => names[index].includes(word)));

  function handlePick(id) {
    onClose();
    onToggle(id);
  }

  return (
    <Sheet isTall title={t(`settings.labels.${kind}`)} onClose={onClose}>
      <View className="px-4 py-3">
        <SearchField autoFocus label={t('editor.labels.search')} onSearch={setQuery} />
      </View>
      {found.length === 0 && <EmptyState icon="search" message={t('editor.labels.none')} />}
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { id, name, color } }) => (
          <ChoiceRow
            role="checkbox"
            label={name}
            leading={color && <Dot color={color} size={14} />}
            isChosen={chosen.has(id)}
            onPress={() => handlePick(id)}
          />
        )}
      />
    </Sheet>
  );
}
