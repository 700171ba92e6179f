import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ScrollBody from '../../../components/ui/ScrollBody';
import Txt from '../../../components/ui/Txt';
import { useTabBarClearance } from '../../../hooks/useLayout';
import { useOpen } from '../../../hooks/useOpen';
import { targetOf } from '../../../services/occurrences/find';
import { formatDay, toMonthNumber } from '../../../utils/days';
import { useMonthOccurrences } from '../hooks/useMonthOccurrences';
import ScheduleList from './ScheduleList';

// Every swipe of the month draws these again.
const MAX_ROWS = 10;

/** The selected day under the month, from the data that the grid has loaded anyway. */
export default function DayAgenda({ day }) {
  const { t } = useTranslation();
  const open = useOpen();
  const clearance = useTabBarClearance();
  const { data } = useMonthOccurrences(toMonthNumber(day));
  const occurrences = data?.filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
  return (
    <ScrollBody key={day} clearance={clearance}>
      <View className="mx-4 mt-3 rounded-xl border border-border bg-card px-4 py-3">
        <Txt role="heading" aria-level={2} className="pb-1 font-bold">
          {formatDay(day, 'dddd D MMMM')}
        </Txt>
        {occurrences?.length === 0 && (
          <Txt className="text-sm text-muted">{t('calendar.emptyDay')}</Txt>
        )}
        {occurrences && (
          <ScheduleList
            occurrences={occurrences}
            day={day}
            limit={MAX_ROWS}
            onPress={(each) => open.event(targetOf(each))}
          />
        )}
      </View>
    </ScrollBody>
  );
}
