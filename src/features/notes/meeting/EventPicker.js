import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import ReadError from '../../../components/ui/ReadError';
import SearchField from '../../../components/ui/SearchField';
import { useDatesToLink } from '../../../hooks/queries/eventSearch';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { addDays } from '../../../utils/days';
import { DatedEventList } from '../../eventSearch';

const STEP_DAYS = 14;

export default function EventPicker({ onPick }) {
  const { today } = useClock();
  const [search, setSearch] = useState({
    query: '',
    from: addDays(today, -1),
    to: addDays(today, STEP_DAYS),
  });
  const found = useDatesToLink(search);
  const widen = (edge, days) => setSearch({ ...search, [edge]: addDays(search[edge], days) });

  return (
    <>
      <View className="px-4 pt-3">
        <SearchField
          label={t('minutes.link.searchEvents')}
          onSearch={(query) => setSearch((latest) => ({ ...latest, query }))}
        />
      </View>
      {found.isError && <ReadError query={found} />}
      {found.data && (
        <DatedEventList
          sections={[{ occurrences: found.data }]}
          onPick={onPick}
          ListHeaderComponent={
            <Button
              look="plain"
              label={t('minutes.link.earlier')}
              onPress={() => widen('from', -STEP_DAYS)}
            />
          }
          ListFooterComponent={
            <Button
              look="plain"
              label={t('minutes.link.later')}
              onPress={() => widen('to', STEP_DAYS)}
            />
          }
          ListEmptyComponent={
            <EmptyState
              icon="calendar-outline"
              message={t(search.query.trim() ? 'minutes.link.noMatch' : 'minutes.link.noEvents')}
            />
          }
        />
      )}
    </>
  );
}
