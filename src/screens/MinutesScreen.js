import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Header from '../components/ui/Header';
import Page from '../components/ui/Page';
import ReadError from '../components/ui/ReadError';
import Unavailable from '../components/ui/Unavailable';
import MinutesFilter from '../features/notes/minutes/MinutesFilter';
import MinutesList from '../features/notes/minutes/MinutesList';
import ShareMinutesButtons from '../features/sharing/ui/ShareMinutesButtons';
import { useMinutes } from '../hooks/queries/minutes';
import { t } from '../locales';

export default function MinutesScreen({ navigation, route: { params } }) {
  const [query, setQuery] = useState('');
  const [range, setRange] = useState({});
  const filter = { eventId: params.id, query: query.trim(), ...range };
  const minutes = useMinutes(filter);
  const { data } = minutes;

  if (data === null) {
    return (
      <Page>
        <Unavailable title={t('minutes.title')} query={minutes} goneMessage={t('events.gone')} />
      </Page>
    );
  }
  return (
    <Page>
      <Header title={t('minutes.title')} onBack={navigation.goBack}>
        {data?.notes.length > 0 && <ShareMinutesButtons filter={filter} />}
      </Header>
      <MinutesFilter title={data?.title} range={range} onSearch={setQuery} onRange={setRange} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {minutes.isError && <ReadError query={minutes} />}
        {data && (
          <MinutesList
            notes={data.notes}
            filter={data.filter}
            // A read that follows a tick must not be called off.
            onEndReached={() => minutes.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </KeyboardAvoidingView>
    </Page>
  );
}
