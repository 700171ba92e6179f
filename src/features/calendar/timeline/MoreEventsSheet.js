import { ScrollView } from 'react-native';
import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import Sheet from '../../../components/ui/Sheet';
import { occurrenceKey } from '../../../services/occurrences/find';
import { shortDate } from '../../../services/wording';

/** The events behind a "+N" block. */
export default function MoreEventsSheet({ day, occurrences, colorOf, onPress, onClose }) {
  return (
    <Sheet title={shortDate(day)} onClose={onClose}>
      <ScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}>
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrenceKey(occurrence)}
            occurrence={occurrence}
            day={day}
            color={colorOf(occurrence.event.categoryId)}
            onPress={() => {
              onClose();
              onPress(occurrence);
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
