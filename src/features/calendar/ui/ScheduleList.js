import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import { useEventColors } from '../../../hooks/queries/labels';
import { compareOnDay, occurrenceKey } from '../../../services/occurrences/find';

export default function ScheduleList({ occurrences, day, onPress }) {
  const colorOf = useEventColors();
  return [...occurrences]
    .sort(compareOnDay)
    .map((occurrence) => (
      <OccurrenceRow
        key={occurrenceKey(occurrence)}
        occurrence={occurrence}
        day={day}
        color={colorOf(occurrence.event.categoryId)}
        onPress={() => onPress(occurrence)}
      />
    ));
}
