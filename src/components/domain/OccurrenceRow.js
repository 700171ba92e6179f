/** @jsxImportSource react */
import { Text, View } from 'react-native';
import { useClock } from '../../hooks/useClock';
import { themedSheets, useScheme } from '../../hooks/useColors';
import { t } from '../../locales';
import { describeReach, formatTime, spokenOccurrence } from '../../services/wording';
import Badge from '../ui/Badge';
import Tap from '../ui/Tap';

/** One line of a day's schedule. `suffix` ends its spoken name, and `children` is a second control at its end. */
export default function OccurrenceRow({
  occurrence,
  day,
  color,
  isNow,
  suffix,
  onPress,
  children,
}) {
  const styles = SHEETS[useScheme()];
  const { is24Hour } = useClock();
  const { title, allDay, startMinute, endMinute, event } = occurrence;
  const detail = [describeReach(occurrence, day), event.location].filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <Tap
        aria-label={[spokenOccurrence(occurrence, is24Hour), isNow && t('events.now'), suffix]
          .filter(Boolean)
          .join(', ')}
        style={styles.button}
        onPress={onPress}
      >
        <View style={is24Hour ? styles.times : styles.longTimes}>
          <Text style={styles.start}>
            {allDay ? t('events.allDay') : formatTime(startMinute, is24Hour)}
          </Text>
          {!allDay && <Text style={styles.detail}>{formatTime(endMinute, is24Hour)}</Text>}
        </View>
        <View style={[styles.edge, { backgroundColor: color }]} />
        <View style={styles.words}>
          <Text numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {detail !== '' && (
            <Text numberOfLines={1} style={styles.detail}>
              {detail}
            </Text>
          )}
        </View>
        {isNow && <Badge label={t('events.now')} />}
      </Tap>
      {children}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  times: { minWidth: 46 },
  longTimes: { minWidth: 62 },
  start: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.ink },
  edge: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  words: { flex: 1 },
  title: { fontSize: 15, lineHeight: 20, fontWeight: '500', color: colors.ink },
  detail: { fontSize: 12, lineHeight: 16, color: colors.muted },
}));
