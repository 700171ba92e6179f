import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Header from '../components/ui/Header';
import Page from '../components/ui/Page';
import SearchField from '../components/ui/SearchField';
import EventMatches from '../features/eventSearch/ui/EventMatches';
import { prefetchEventSearch } from '../hooks/queries/eventSearch';
import { useOpen } from '../hooks/useOpen';

export default function EventSearchScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const open = useOpen();
  const firstQuery = typeof params?.query === 'string' ? params.query : '';
  const [search, setSearch] = useState({ query: firstQuery.trim() });

  function handleSearch(text) {
    const next = { query: text.trim() };
    setSearch(next);
    return prefetchEventSearch(next);
  }

  return (
    <Page className="bg-card">
      <Header title={t('eventSearch.title')} onBack={navigation.goBack} />
      <View className="px-4 pb-1 pt-3">
        <SearchField
          label={t('eventSearch.title')}
          firstText={firstQuery}
          autoFocus={firstQuery === ''}
          onSearch={handleSearch}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <EventMatches search={search} onMore={setSearch} onPick={open.event} />
      </KeyboardAvoidingView>
    </Page>
  );
}
