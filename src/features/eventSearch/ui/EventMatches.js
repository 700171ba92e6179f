import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../../components/ui/EmptyState';
import ReadError from '../../../components/ui/ReadError';
import { useEventSearch } from '../../../hooks/queries/eventSearch';
import DatedEventList from './DatedEventList';

export default function EventMatches({ query, onPick }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const search = useEventSearch(query);
  const { upcoming = [], past = [] } = search.data ?? {};
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (query.trim() === '') return <EmptyState icon="search" message={t('eventSearch.hint')} />;
  if (search.isError) return <ReadError query={search} />;
  if (upcoming.length + past.length === 0) {
    return search.isFetching ? (
      <ActivityIndicator aria-label={t('eventSearch.searching')} style={{ padding: 40 }} />
    ) : (
      <EmptyState icon="calendar-outline" message={t('eventSearch.noMatch')} />
    );
  }
  return (
    <DatedEventList
      ref={list}
      sections={[
        { title: t('eventSearch.upcoming'), occurrences: upcoming },
        { title: t('eventSearch.past'), occurrences: past },
      ]}
      onPick={onPick}
      contentContainerStyle={{ paddingBottom: bottom + 16 }}
      onEndReached={() => search.hasNextPage && !search.isFetching && search.fetchNextPage()}
    />
  );
}
