import { useTranslation } from 'react-i18next';
import SwitchRow from '../../../components/ui/SwitchRow';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { describeInOtherZone, zoneCity } from '../../../services/wording';
import { draftInstants, moveStart, setAllDay } from '../../../services/events/draft';
import WhenRow from './WhenRow';

export default function TimeFields({ draft, error, change, picker }) {
  const { t } = useTranslation();
  const { zone } = useClock();
  const localTimes =
    !draft.allDay && !error && describeInOtherZone(draftInstants(draft), zone, draft.timeZone);

  const chipsFor = (edge, apply) =>
    [
      { mode: 'date', field: `${edge}Day` },
      { mode: 'time', field: `${edge}Minute` },
    ]
      .slice(0, draft.allDay ? 1 : 2)
      .map(({ mode, field }) => ({
        name: t(`events.fields.${field}`),
        mode,
        value: draft[field],
        onChange: (value) => change((current) => apply(current, { [field]: value })),
      }));

  return (
    <>
      <SwitchRow
        label={t('events.allDay')}
        value={draft.allDay}
        onChange={(allDay) => change((current) => setAllDay(current, allDay))}
      />
      <WhenRow label={t('events.starts')} chips={chipsFor('start', moveStart)} {...picker} />
      <WhenRow
        label={t('events.ends')}
        chips={chipsFor('end', (current, fields) => ({ ...current, ...fields }))}
        error={error}
        {...picker}
      />
      {localTimes && (
        <Txt className="px-4 pt-2 text-[13px] text-muted">
          {t('events.editedInZone', { city: zoneCity(draft.timeZone), localTimes })}
        </Txt>
      )}
    </>
  );
}
