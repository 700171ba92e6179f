import { useTranslation } from 'react-i18next';
import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import SwitchRow from '../../../components/ui/SwitchRow';
import Txt from '../../../components/ui/Txt';
import { RECURRENCES } from '../../../constants/events';
import { describeSkips, makeRule } from '../../../services/occurrences/rule';
import { clampDay, dayInMonth, dayOfMonth, toMonthNumber } from '../../../utils/days';
import WhenRow from './WhenRow';

// How far off a new end date is proposed.
const USUAL_MONTHS = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };

export default function RepeatFields({ draft, error, change, picker }) {
  const { t } = useTranslation();
  const { rule, startDay } = draft;
  const { kind: recurrence = 'none', until: recurrenceUntil = null } = rule ?? {};
  const warning = rule && describeSkips(rule);
  const endOn = (until) => change({ rule: { ...rule, until, count: null } });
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
            onPress={() =>
              change({
                rule: kind === 'none' ? null : makeRule({ kind, until: recurrenceUntil }, startDay),
              })
            }
          />
        ))}
      </ChipGroup>
      {warning && <Txt className="px-4 pb-1 text-[13px] text-warning">{warning}</Txt>}
      {recurrence !== 'none' && (
        <SwitchRow
          label={t('events.hasEndDate')}
          value={recurrenceUntil !== null}
          onChange={(hasEnd) => endOn(hasEnd ? usualEnd() : null)}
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
              onChange: endOn,
            },
          ]}
          {...picker}
        />
      )}
    </>
  );
}
