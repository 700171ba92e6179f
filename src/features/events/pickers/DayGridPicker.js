import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MonthTitleButton from '../../../components/domain/MonthTitleButton';
import MonthYearPicker from '../../../components/domain/MonthYearPicker';
import WeekdayLabels from '../../../components/domain/WeekdayLabels';
import IconButton from '../../../components/ui/IconButton';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { usePreferences } from '../../../hooks/queries/settings';
import { cn } from '../../../utils/cn';
import { clampDay, dayInMonth, dayOfMonth, formatDay, toMonthNumber } from '../../../utils/days';
import { monthWeeks } from '../../../utils/monthWeeks';

export default function DayGridPicker({ day, onPick }) {
  const { t } = useTranslation();
  const { weekStart } = usePreferences();
  const [month, setMonth] = useState(toMonthNumber(day));
  const [isJumping, setIsJumping] = useState(false);
  const title = formatDay(dayInMonth(month, 1), 'MMMM YYYY');

  function showMonth(next) {
    setMonth(toMonthNumber(clampDay(dayInMonth(next, 1))));
    setIsJumping(false);
  }

  if (isJumping) return <MonthYearPicker month={month} onPick={showMonth} />;
  return (
    <View className="px-2 pb-2">
      <View className="flex-row items-center justify-between pl-2">
        <MonthTitleButton title={title} onPress={() => setIsJumping(true)} />
        <IconButton
          icon="chevron-back"
          label={t('calendar.previous.month')}
          onPress={() => showMonth(month - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('calendar.next.month')}
          onPress={() => showMonth(month + 1)}
        />
      </View>
      <WeekdayLabels weekStart={weekStart} />
      {monthWeeks(month, weekStart).map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((cell, column) =>
            cell ? (
              <Tap
                key={column}
                aria-label={cell.name}
                className={cn('flex-1 items-center rounded-lg', cell.day === day && 'bg-accent')}
                onPress={() => onPick(cell.day)}
              >
                <Txt className={cn(cell.day === day && 'font-bold text-on-accent')}>
                  {dayOfMonth(cell.day)}
                </Txt>
              </Tap>
            ) : (
              <View key={column} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
