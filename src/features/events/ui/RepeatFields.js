import { useTranslation } from 'react-i18next';
import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import SwitchRow from '../../../components/ui/SwitchRow';
import Txt from '../../../components/ui/Txt';
import { RECURRENCES } from '../../../constants/events';
import { clampDay, dayInMonth, dayOfMonth, toMonthNumber } from '../../../utils/days';
import WhenRow from './WhenRow';

// How far off a new end date is proposed.
const USUAL_MONTHS = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };

function skipWarning({ recurrence, startDay }, t) {
  const date = dayOfMonth(startDay);
  if (recurrence === 'monthly' && date > 28) return t('events.skipsMonths', { date });
  return recurrence === 'yearly' && startDay.endsWith('-02-29') ? t('events.skipsYears') : null;
}

export default function RepeatFields({ draft, error, change, picker }) {
  const { t } = useTranslation();
  const { recurrence, recurrenceUntil, startDay } = draft;
  const warning = skipWarning(draft, t);
  const usualEnd = () =>
    clampDay(dayInMonth(toMonthNumber(startDay) + USUAL_MONTHS[recurrence], dayOfMonth(startDay)));

  return (
    <>
      <ChipGroup label={t('events.fields.recurrence')}>
        {RECURRENCES.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`events.repeat.${kind}`)}
            isOn={kind === recurrence}
            onPress={() => change({ recurrence: kind })}
          />
        ))}
      </ChipGroup>
      {warning && <Txt className="px-4 pb-1 text-[13px] text-warning">{warning}</Txt>}
      {recurrence !== 'none' && (
        <SwitchRow
          label={t('events.hasEndDate')}
          value={recurrenceUntil !== null}
          onChange={(hasEnd) => change({ recurrenceUntil: hasEnd ? usualEnd() : null })}
        />
      )}
      {recurrence !== 'none' && recurrenceUntil !== null && (
        <WhenRow
          label={t('events.until')}
          error={error}
          chips={[
            {
              name: t('events.fields.recurrenceUntil'),
              mode: 'date',
              value: recurrenceUntil,
              onChange: (day) => change({ recurrenceUntil: day }),
            },
          ]}
          {...picker}
        />
      )}
    </>
  );
}
