import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import EmptyState from '../components/ui/EmptyState';
import Header from '../components/ui/Header';
import IconButton from '../components/ui/IconButton';
import Page from '../components/ui/Page';
import ReadError from '../components/ui/ReadError';
import SearchField from '../components/ui/SearchField';
import ActionList from '../features/notes/actions/ActionList';
import { shareActions } from '../features/notes/actions/shareActions';
import RemindersOffBanner from '../features/reminders/ui/RemindersOffBanner';
import { useOverview } from '../hooks/queries/actions';
import { attempt } from '../hooks/queries/client';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { t } from '../locales';
import { toggled } from '../utils/toggled';

const PAGE_SIZE = 24;

export default function ActionsScreen({ navigation }) {
  const [filter, setFilter] = useState({ query: '', toggledIds: [] });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [cutsOverdue, setCutsOverdue] = useState(true);
  const overview = useOverview({ ...filter, cutsOverdue, limit });
  const { query, toggledIds } = filter;
  const { data } = overview;
  const share = useSingleFlight(() => attempt(shareActions(filter), t('actions.shareFailed')));

  function handleSearch(text) {
    setFilter({ query: text, toggledIds: [] });
    setLimit(PAGE_SIZE);
  }

  function renderBody() {
    if (overview.isError) return <ReadError query={overview} />;
    if (!data) return null;
    if (data.actions.length + data.notes.length > 0) {
      return (
        <ActionList
          overview={data}
          onToggle={(id) => setFilter({ query, toggledIds: toggled(toggledIds, id) })}
          onShowOverdue={() => setCutsOverdue(false)}
          onEndReached={() => data.hasMore && setLimit(2 * limit)}
        />
      );
    }
    return query.trim() ? (
      <EmptyState icon="search-outline" message={t('noteList.noMatches')} />
    ) : (
      <EmptyState
        icon="checkbox-outline"
        message={t('actions.empty')}
        detail={t('actions.emptyHint')}
      />
    );
  }

  return (
    <Page>
      <Header title={t('actions.title')} onBack={navigation.goBack}>
        {data?.actions.some(({ isDone }) => !isDone) && (
          <IconButton icon="share-outline" label={t('actions.share')} onPress={share} />
        )}
      </Header>
      <RemindersOffBanner />
      <View className="px-4 pb-2 pt-3">
        <SearchField label={t('actions.search')} onSearch={handleSearch} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {renderBody()}
      </KeyboardAvoidingView>
    </Page>
  );
}
