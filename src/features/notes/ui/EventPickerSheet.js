import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import ReadError from '../../../components/ui/ReadError';
import SearchField from '../../../components/ui/SearchField';
import Sheet from '../../../components/ui/Sheet';
import Txt from '../../../components/ui/Txt';
import { useOccurrenceSearch } from '../../../hooks/queries/events';
import { useEventColors } from '../../../hooks/queries/labels';
import { useClock } from '../../../hooks/useClock';
import { shortDate } from '../../../services/wording';
import { occurrenceKey, targetOf } from '../../../services/occurrences/find';
import { addDays } from '../../../utils/days';

const STEP_DAYS = 14;

export default function EventPickerSheet({ onPick, onClose }) {
  const { t } = useTranslation();
  const { today } = useClock();
  const colorOf = useEventColors();
  const [search, setSearch] = useState({
    query: '',
    from: addDays(today, -1),
    to: addDays(today, STEP_DAYS),
  });
  const found = useOccurrenceSearch(search);
  const widen = (edge, days) => setSearch({ ...search, [edge]: addDays(search[edge], days) });

  function renderOccurrence({ item, index }) {
    const day = item.firstDay;
    return (
      <View className="px-4">
        {found.data[index - 1]?.firstDay !== day && (
          <Txt role="heading" aria-level={2} className="pb-1 pt-3 text-sm font-bold text-muted">
            {day === today ? `${t('calendar.today')} · ${shortDate(day)}` : shortDate(day)}
          </Txt>
        )}
        <OccurrenceRow
          occurrence={item}
          day={day}
          suffix={shortDate(day)}
          color={colorOf(item.event.categoryId)}
          onPress={() => {
            onClose();
            onPick(targetOf(item));
          }}
        />
      </View>
    );
  }

  return (
    <Sheet isTall title={t('notes.link.pickEvent')} onClose={onClose}>
      <View className="px-4 pt-3">
        <SearchField
          label={t('notes.link.searchEvents')}
          onSearch={(query) => setSearch({ ...search, query })}
        />
      </View>
      {found.isError && <ReadError query={found} />}
      {found.data && (
        <FlashList
          data={found.data}
          keyExtractor={occurrenceKey}
          renderItem={renderOccurrence}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Button
              look="plain"
              label={t('notes.link.earlier')}
              onPress={() => widen('from', -STEP_DAYS)}
            />
          }
          ListFooterComponent={
            <Button
              look="plain"
              label={t('notes.link.later')}
              onPress={() => widen('to', STEP_DAYS)}
            />
          }
          ListEmptyComponent={
            <EmptyState
              icon="calendar-outline"
              message={t(search.query.trim() ? 'notes.link.noMatch' : 'notes.link.noEvents')}
            />
          }
        />
      )}
    </Sheet>
  );
}
