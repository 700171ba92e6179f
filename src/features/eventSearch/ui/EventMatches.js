import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../../components/ui/EmptyState';
import ReadError from '../../../components/ui/ReadError';
import { useEventSearch } from '../../../hooks/queries/eventSearch';
import { useClock, useNow } from '../../../hooks/useClock';
import { NO_MATCHES, arrangeMatches } from '../../../services/occurrences/search';
import DatedEventList from './DatedEventList';

export default function EventMatches({ search, onMore, onPick }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { query } = search;
  const matches = useEventSearch(search);
  const { data } = matches;
  const clock = { today: useClock().today, now: useNow() };
  const { upcoming, past } = arrangeMatches(data ?? NO_MATCHES, clock);
  const rowCount = upcoming.length + past.length;
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (query === '') return <EmptyState icon="search" message={t('eventSearch.hint')} />;
  if (matches.isError) return <ReadError query={matches} />;
  if (rowCount === 0) {
    return matches.isFetching ? (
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
      // The scan starts anew each time, and doubling keeps the whole of that work linear.
      onEndReached={() =>
        data.hasMore && !matches.isPlaceholderData && onMore({ query, count: rowCount * 2 })
      }
    />
  );
}
