import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import Icon from '../../../components/ui/Icon';
import Txt from '../../../components/ui/Txt';
import { useEventColors } from '../../../hooks/queries/labels';
import { useClock } from '../../../hooks/useClock';
import { occurrenceKey, targetOf } from '../../../services/occurrences/find';
import { isSeries } from '../../../services/occurrences/series';
import { shortDate } from '../../../services/wording';

const STAY_AT_TOP = { disabled: true };

const toRows = ({ title, occurrences }) =>
  occurrences.map((occurrence, index) => ({
    occurrence,
    title: index === 0 && title,
    startsDay: occurrences[index - 1]?.firstDay !== occurrence.firstDay,
  }));

/** Occurrences under their dates. A section is `{ title, occurrences }`. Other props go to the list. */
export default function DatedEventList({ sections, onPick, ...props }) {
  const { t } = useTranslation();
  const { today } = useClock();
  const colorOf = useEventColors();

  function renderRow({ item: { occurrence, title, startsDay } }) {
    const { firstDay, event, hasNotes } = occurrence;
    const date = shortDate(firstDay);
    return (
      <View className="px-4">
        {title && (
          <Txt role="heading" aria-level={2} className="pt-5 text-lg font-extrabold">
            {title}
          </Txt>
        )}
        {startsDay && (
          <Txt className="pb-1 pt-3 text-sm font-bold text-muted">
            {firstDay === today ? `${t('calendar.today')} · ${date}` : date}
          </Txt>
        )}
        <OccurrenceRow
          occurrence={occurrence}
          day={firstDay}
          suffix={isSeries(event) ? t('eventSearch.repeatsOn', { date }) : date}
          color={colorOf(event.categoryId)}
          onPress={() => onPick(targetOf(occurrence))}
        >
          <View className="flex-row gap-2 pl-2">
            {isSeries(event) && <Icon name="repeat" size={18} />}
            {hasNotes && <Icon name="document-text-outline" size={18} />}
          </View>
        </OccurrenceRow>
      </View>
    );
  }

  return (
    <FlashList
      data={sections.flatMap(toRows)}
      keyExtractor={({ occurrence }) => occurrenceKey(occurrence)}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      {...props}
    />
  );
}
