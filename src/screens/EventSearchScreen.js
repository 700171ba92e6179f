import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Header from '../components/ui/Header';
import IconButton from '../components/ui/IconButton';
import Page from '../components/ui/Page';
import TextField from '../components/ui/TextField';
import EventMatches from '../features/eventSearch/ui/EventMatches';
import { useOpen } from '../hooks/useOpen';

export default function EventSearchScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const open = useOpen();
  const firstQuery = typeof params?.query === 'string' ? params.query : '';
  const [query, setQuery] = useState(firstQuery);

  return (
    <Page className="bg-card">
      <Header title={t('eventSearch.title')} onBack={navigation.goBack} />
      <View className="px-4 pb-1 pt-3">
        <TextField
          icon="search"
          label={t('eventSearch.title')}
          value={query}
          autoFocus={firstQuery === ''}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setQuery}
          accessory={
            query !== '' && (
              <IconButton
                icon="close-circle"
                label={t('common.clearSearch')}
                onPress={() => setQuery('')}
                size={18}
                color="mutedStrong"
              />
            )
          }
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <EventMatches query={useDeferredValue(query)} onPick={open.event} />
      </KeyboardAvoidingView>
    </Page>
  );
}
