import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import Button from '../../../components/ui/Button';
import { useEventColors } from '../../../hooks/queries/labels';
import { compareOnDay, occurrenceKey } from '../../../services/occurrences/find';

/** A day's rows. Those past `limit` are drawn only when asked for. */
export default function ScheduleList({ occurrences, day, limit = Infinity, onPress }) {
  const { t } = useTranslation();
  const colorOf = useEventColors();
  const [shownCount, setShownCount] = useState(limit);
  return (
    <>
      {[...occurrences]
        .sort(compareOnDay)
        .slice(0, shownCount)
        .map((occurrence) => (
          <OccurrenceRow
            key={occurrenceKey(occurrence)}
            occurrence={occurrence}
            day={day}
            color={colorOf(occurrence.event.categoryId)}
            onPress={() => onPress(occurrence)}
          />
        ))}
      {occurrences.length > shownCount && (
        <Button
          look="plain"
          label={t('common.showAll', { count: occurrences.length })}
          onPress={() => setShownCount(Infinity)}
        />
      )}
    </>
  );
}
