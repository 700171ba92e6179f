import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import TextField from './TextField';

/** Keeps its own text, so typing never waits for the list that it filters. */
export default function SearchField({ firstText = '', onSearch, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState(firstText);

  function handleChange(next) {
    setText(next);
    startTransition(() => onSearch(next));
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
