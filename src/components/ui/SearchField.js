import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import TextField from './TextField';

async function searchToLatest(latest, onSearch) {
  try {
    for (let words = null; words !== latest.current;) {
      words = latest.current;
      await onSearch(words);
    }
  } finally {
    latest.current = null;
  }
}

/**
 * Keeps its own text, so typing never waits for the list that it filters. If `onSearch` returns a
 * promise, the letters that are typed before it settles share the next call.
 */
export default function SearchField({ firstText = '', onSearch, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState(firstText);
  // The newest text, while a search is under way.
  const latest = useRef(null);

  function handleChange(next) {
    setText(next);
    const isSearching = latest.current !== null;
    latest.current = next;
    if (!isSearching) searchToLatest(latest, onSearch);
  }

  return (
    <TextField
      {...props}
      icon="search"
      value={text}
      onChangeText={handleChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      accessory={
        text !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="mutedStrong"
            label={t('common.clearSearch')}
            onPress={() => handleChange('')}
          />
        )
      }
    />
  );
}
