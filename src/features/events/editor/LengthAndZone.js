import { useTranslation } from 'react-i18next';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { draftDuration, draftInstants, setDuration } from '../../../services/events/draft';
import { describeInOtherZone, zoneCity } from '../../../services/wording';
import { MINUTE_MS } from '../../../utils/days';
import ChoiceGrid from '../pickers/ChoiceGrid';
import ValueRow from './ValueRow';
import ZoneSheet from './ZoneSheet';

const USUAL_MINUTES = [15, 30, 45, 60, 90];

/** What only a timed event has. */
export default function LengthAndZone({ draft, errors, change, rows }) {
  const { t } = useTranslation();
  const { zone, is24Hour } = useClock();
  const { timeZone } = draft;
  const zoneLabel = t('events.fields.timeZone');
  const localTimes =
    timeZone !== zone &&
    !errors.end &&
    describeInOtherZone(draftInstants(draft), zone, timeZone, is24Hour);

  function handleDuration(minutes) {
    rows.open(null);
    change((current) => setDuration(current, minutes * MINUTE_MS));
  }

  return (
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
      <ValueRow label={zoneLabel} value={zoneCity(timeZone)} onPress={() => rows.open(zoneLabel)} />
      {localTimes && (
        <Txt className="px-4 pb-2.5 text-[13px] leading-[18px] text-muted">
          {t('events.editedInZone', { city: zoneCity(timeZone), localTimes })}
        </Txt>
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
