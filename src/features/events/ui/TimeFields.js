import { useTranslation } from 'react-i18next';
import SwitchRow from '../../../components/ui/SwitchRow';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import {
  draftDuration,
  draftInstants,
  moveStart,
  setAllDay,
  setDuration,
} from '../../../services/events/draft';
import { describeInOtherZone, zoneCity } from '../../../services/wording';
import { MINUTE_MS } from '../../../utils/days';
import ChoiceGrid from './ChoiceGrid';
import ValueRow from './ValueRow';
import WhenRow from './WhenRow';
import ZoneSheet from './ZoneSheet';

const USUAL_MINUTES = [15, 30, 45, 60, 90];

export default function TimeFields({ draft, error, change, rows, onUnreadable }) {
  const { t } = useTranslation();
  const { zone } = useClock();
  const { allDay, timeZone } = draft;
  const zoneLabel = t('events.fields.timeZone');
  const localTimes =
    timeZone !== zone && !error && describeInOtherZone(draftInstants(draft), zone, timeZone);

  const chipsFor = (edge, apply) =>
    [
      { mode: 'date', field: `${edge}Day` },
      { mode: 'time', field: `${edge}Minute` },
    ]
      .slice(0, allDay ? 1 : 2)
      .map(({ mode, field }) => ({
        name: t(`events.fields.${field}`),
        mode,
        value: draft[field],
        onChange: (value) => change((current) => apply(current, { [field]: value })),
        onUnreadable,
      }));

  function handleAllDay(isOn) {
    rows.open(null);
    change((current) => setAllDay(current, isOn));
  }

  function handleDuration(minutes) {
    rows.open(null);
    change((current) => setDuration(current, minutes * MINUTE_MS));
  }

  return (
    <>
      <SwitchRow label={t('events.allDay')} value={allDay} onChange={handleAllDay} />
      <WhenRow label={t('events.starts')} chips={chipsFor('start', moveStart)} rows={rows} />
      <WhenRow
        label={t('events.ends')}
        chips={chipsFor('end', (current, fields) => ({ ...current, ...fields }))}
        error={error}
        rows={rows}
      />
      {!allDay && (
        <>
          <ChoiceGrid
            label={t('events.duration.label')}
            choices={USUAL_MINUTES.map((value) => ({
              value,
              text: t('events.duration.minutes', { minutes: value }),
            }))}
            chosen={[draftDuration(draft) / MINUTE_MS]}
            className="pb-0.5"
            onPick={handleDuration}
          />
          <ValueRow
            label={zoneLabel}
            value={zoneCity(timeZone)}
            onPress={() => rows.open(zoneLabel)}
          />
          {localTimes && (
            <Txt className="px-4 pb-2.5 text-[13px] leading-[18px] text-muted">
              {t('events.editedInZone', { city: zoneCity(timeZone), localTimes })}
            </Txt>
          )}
        </>
      )}
      {rows.openName === zoneLabel && (
        <ZoneSheet
          draft={draft}
          onPick={(picked) => change({ timeZone: picked })}
          onClose={() => rows.open(null)}
        />
      )}
    </>
  );
}
