import { useTranslation } from 'react-i18next';
import {
  ORDINALS,
  WEEKDAY_CODES,
  basisOf,
  nthIn,
  weekdayIn,
  withBasis,
} from '../../../services/occurrences/rule';
import { dayInMonth, formatDay } from '../../../utils/days';
import ChoiceGrid from '../pickers/ChoiceGrid';
import WeekdayCircles from './WeekdayCircles';

const DATES = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  text: String(index + 1),
}));
const MONTHS = Array.from({ length: 12 }, (_, index) => {
  const day = dayInMonth(2000 * 12 + index, 1);
  return { value: index + 1, text: formatDay(day, 'MMM'), name: formatDay(day, 'MMMM') };
});

/** Where in its month a monthly or yearly rule falls. A yearly date is that of the start. */
export default function RepeatInMonth({ rule, startDay, onChange, onPickDate }) {
  const { t } = useTranslation();
  const basis = basisOf(rule);
  const isYearly = rule.kind === 'yearly';
  const [entry = ''] = rule.byDay;
  const [nth, weekday] = [nthIn(entry), WEEKDAY_CODES[weekdayIn(entry)]];
  const worded = (group) => (value) => ({ value, text: t(`repeat.form.${group}.${value}`) });

  return (
    <>
      <ChoiceGrid
        label={t('repeat.form.basis.label')}
        columns={2}
        choices={['date', 'weekday'].map(worded('basis'))}
        chosen={[basis]}
        onPick={(picked) => onChange(withBasis(rule, picked, startDay))}
      />
      {basis === 'date' && !isYearly && (
        <ChoiceGrid
          isMultiple
          label={t('repeat.form.dates')}
          columns={7}
          choices={[...DATES, { value: -1, text: t('repeat.form.lastDay'), span: 4 }]}
          chosen={rule.byMonthDay}
          onPick={onPickDate}
        />
      )}
      {basis === 'weekday' && (
        <>
          <ChoiceGrid
            label={t('repeat.form.ordinal.label')}
            choices={ORDINALS.map(worded('ordinal'))}
            chosen={[nth]}
            onPick={(picked) => onChange({ byDay: [picked + weekday] })}
          />
          <WeekdayCircles
            chosen={[weekday]}
            onPick={(picked) => onChange({ byDay: [nth + picked] })}
          />
          {isYearly && (
            <ChoiceGrid
              label={t('repeat.form.month')}
              columns={6}
              choices={MONTHS}
              chosen={rule.byMonth}
              onPick={(month) => onChange({ byMonth: [month] })}
            />
          )}
        </>
      )}
    </>
  );
}
