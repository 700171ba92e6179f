/** @jsxImportSource react */
import { PixelRatio, Text, View } from 'react-native';
import { useClock } from '../../hooks/useClock';
import { themedSheets, useScheme } from '../../hooks/useColors';
import { t } from '../../locales';
import { describeReach, formatTime, spokenOccurrence } from '../../services/wording';
import { DAY_MINUTES } from '../../utils/days';
import Badge from '../ui/Badge';
import Tap from '../ui/Tap';

/** The times of the part of an occurrence that lies in `day`. Only a start is bold. */
function renderTimes({ allDay, firstDay, lastDay, startMinute, endMinute }, day, is24Hour, styles) {
  const bold = (text) => <Text style={styles.start}>{text}</Text>;
  const starts = !allDay && day <= firstDay;
  const [start, end] = [startMinute, endMinute].map((minute) => formatTime(minute, is24Hour));
  if (starts && firstDay === lastDay)
    return (
      <>
        {bold(start)}
        {`\n${end}`}
      </>
    );
  if (starts)
    return (
      <>
        {`${t('calendar.part.from')}\n`}
        {bold(start)}
      </>
    );
  if (!allDay && day >= lastDay && endMinute < DAY_MINUTES)
    return `${t('calendar.part.until')}\n${end}`;
  return day <= firstDay ? bold(t('events.allDay')) : t('events.allDay');
}

/**
 * One line of a day's schedule. `remark` ends its details, `suffix` its spoken name, and `children`
 * is a second control at its end. With `now`, it says when the occurrence is under way.
 */
export default function OccurrenceRow({
  occurrence,
  day,
  color,
  now,
  remark,
  suffix = remark,
  style,
  onPress,
  children,
}) {
  const styles = SHEETS[useScheme()];
  const { is24Hour } = useClock();
  const { title, event, allDay, start, end } = occurrence;
  const isNow = !allDay && start <= now && now < end;
  const detail = [describeReach(occurrence, day, is24Hour), event.location, remark]
    .filter(Boolean)
    .join(' · ');
  const button = (
    <Tap
      aria-label={[spokenOccurrence(occurrence, is24Hour), isNow && t('events.now'), suffix]
        .filter(Boolean)
        .join(', ')}
      style={[styles.button, children ? styles.beside : style]}
      onPress={onPress}
    >
      <Text style={[styles.times, { minWidth: (is24Hour ? 46 : 62) * PixelRatio.getFontScale() }]}>
        {renderTimes(occurrence, day, is24Hour, styles)}
      </Text>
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
  );
  if (!children) return button;
  return (
    <View style={[styles.row, style]}>
      {button}
      {children}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  beside: { flex: 1 },
  times: { fontSize: 12, lineHeight: 17, color: colors.muted },
  start: { fontSize: 13, fontWeight: '600', color: colors.ink },
  edge: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  words: { flex: 1 },
  title: { fontSize: 15, lineHeight: 20, fontWeight: '500', color: colors.ink },
  detail: { fontSize: 12, lineHeight: 16, color: colors.muted },
}));
