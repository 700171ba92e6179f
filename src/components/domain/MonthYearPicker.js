import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIRST_DAY, LAST_DAY } from '../../constants/limits';
import { cn } from '../../utils/cn';
import { dayInMonth, formatDay } from '../../utils/days';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Tap from '../ui/Tap';
import Txt from '../ui/Txt';

const FIRST_YEAR = Number(FIRST_DAY.slice(0, 4));
const LAST_YEAR = Number(LAST_DAY.slice(0, 4));
const range = (first, count, step = 1) =>
  Array.from({ length: count }, (_, index) => first + index * step);

/** Picks a month number. Its year opens the decades, so any year is three taps away. */
export default function MonthYearPicker({ month, onPick }) {
  const { t } = useTranslation();
  const [year, setYear] = useState(Math.floor(month / 12));
  const [level, setLevel] = useState('months');
  const decade = year - (year % 10);

  const choose = (nextYear, nextLevel) => () => {
    setYear(nextYear);
    setLevel(nextLevel);
  };
  const cells = {
    months: range(year * 12, 12).map((value) => ({
      text: formatDay(dayInMonth(value, 1), 'MMM'),
      name: formatDay(dayInMonth(value, 1), 'MMMM YYYY'),
      isCurrent: value === month,
      onPress: () => onPick(value),
    })),
    decades: range(FIRST_YEAR, (LAST_YEAR - FIRST_YEAR) / 10 + 1, 10).map((value) => ({
      text: t('calendar.decade', { decade: value }),
      isCurrent: value === decade,
      onPress: choose(value, 'years'),
    })),
    years: range(decade, Math.min(10, LAST_YEAR - decade + 1)).map((value) => ({
      text: String(value),
      onPress: choose(value, 'months'),
    })),
  }[level];

  return (
    <View className="px-3 pb-3">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousYear')}
          onPress={choose(Math.max(FIRST_YEAR, year - 1), 'months')}
        />
        <Tap
          aria-label={t('calendar.chooseYear', { year })}
          className="flex-row items-center gap-1 px-4"
          onPress={choose(year, level === 'months' ? 'decades' : 'months')}
        >
          <Txt className="text-lg font-bold">{year}</Txt>
          <Icon name={level === 'months' ? 'chevron-down' : 'chevron-up'} size={16} />
        </Tap>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextYear')}
          onPress={choose(Math.min(LAST_YEAR, year + 1), 'months')}
        />
      </View>
      <View className="flex-row flex-wrap">
        {cells.map(({ text, name, isCurrent, onPress }) => (
          <Tap
            key={text}
            aria-label={name}
            className={cn('min-h-12 w-1/4 items-center rounded-lg', isCurrent && 'bg-accent')}
            onPress={onPress}
          >
            <Txt className={cn(isCurrent && 'font-semibold text-on-accent')}>{text}</Txt>
          </Tap>
        ))}
      </View>
    </View>
  );
}
