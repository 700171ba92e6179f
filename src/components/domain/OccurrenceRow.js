import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spokenOccurrence } from '../../services/wording';
import { formatMinute } from '../../utils/days';
import Badge from '../ui/Badge';
import Tap from '../ui/Tap';
import Txt from '../ui/Txt';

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
  const { t } = useTranslation();
  const { title, allDay, firstDay, lastDay, startMinute, endMinute, event } = occurrence;
  const start = day > firstDay ? 0 : startMinute;
  const end = day < lastDay ? 1440 : endMinute;
  const fillsDay = allDay || end - start === 1440;
  return (
    <View className="flex-row items-center">
      <Tap
        aria-label={[spokenOccurrence(occurrence), isNow && t('events.now'), suffix]
          .filter(Boolean)
          .join(', ')}
        className="flex-1 flex-row items-center gap-2.5 py-1.5"
        onPress={onPress}
      >
        <View className="min-w-[46px]">
          <Txt className="text-[13px] font-semibold">
            {fillsDay ? t('events.allDay') : formatMinute(start)}
          </Txt>
          {!fillsDay && <Txt className="text-xs text-muted">{formatMinute(end)}</Txt>}
        </View>
        <View className="w-1 self-stretch rounded-full" style={{ backgroundColor: color }} />
        <View className="flex-1">
          <Txt numberOfLines={1} className="text-[15px] font-medium">
            {title}
          </Txt>
          {event.location !== '' && (
            <Txt numberOfLines={1} className="text-xs text-muted">
              {event.location}
            </Txt>
          )}
        </View>
        {isNow && <Badge label={t('events.now')} />}
      </Tap>
      {children}
    </View>
  );
}
