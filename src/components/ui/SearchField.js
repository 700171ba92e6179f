import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { whenReadsEnd } from '../../hooks/queries/client';
import IconButton from './IconButton';
import TextField from './TextField';

/**
 * Keeps its own text, so typing never waits for the list that it filters. Letters that are typed
 * during a search share the next one.
 */
export default function SearchField({ firstText = '', onSearch, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState(firstText);
  const stopWaiting = useRef(null);
  useEffect(() => () => stopWaiting.current?.(), []);

  function handleChange(next) {
    setText(next);
    stopWaiting.current?.();
    stopWaiting.current = whenReadsEnd(() => onSearch(next));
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
