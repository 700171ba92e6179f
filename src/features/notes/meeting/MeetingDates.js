import { useState } from 'react';
import { ScrollView } from 'react-native';
import Button from '../../../components/ui/Button';
import ReadError from '../../../components/ui/ReadError';
import Row from '../../../components/ui/Row';
import { useMeetingDates } from '../../../hooks/queries/minutes';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { occurrenceKey, targetOf } from '../../../services/occurrences/find';
import { describeWhen } from '../../../services/wording';

const FIRST_COUNTS = { earlier: 3, later: 3 };
const MORE_COUNT = 10;

/** The dates of one meeting, starting with those around the instant `near`. */
export default function MeetingDates({ eventId, near, onPick }) {
  const { is24Hour } = useClock();
  const [counts, setCounts] = useState(FIRST_COUNTS);
  const found = useMeetingDates({ eventId, near, ...counts });
  const widen = (side) => setCounts({ ...counts, [side]: counts[side] + MORE_COUNT });

  return (
    <ScrollView>
      {found.isError && <ReadError query={found} />}
      {found.data?.hasEarlier && (
        <Button
          look="plain"
          label={t('minutes.link.earlierDates')}
          onPress={() => widen('earlier')}
        />
      )}
      {found.data?.dates.map((occurrence) => (
        <Row
          key={occurrenceKey(occurrence)}
          label={describeWhen(occurrence, is24Hour)}
          onPress={() => onPick(targetOf(occurrence))}
        />
      ))}
      {found.data?.hasLater && (
        <Button look="plain" label={t('minutes.link.laterDates')} onPress={() => widen('later')} />
      )}
    </ScrollView>
  );
}
