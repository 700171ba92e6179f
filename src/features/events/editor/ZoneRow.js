import { useTranslation } from 'react-i18next';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { draftInstants } from '../../../services/events/draft';
import { describeInOtherZone, zoneCity } from '../../../services/wording';
import ValueRow from './ValueRow';
import ZoneSheet from './ZoneSheet';

export default function ZoneRow({ draft, errors, change, rows }) {
  const { t } = useTranslation();
  const { zone, is24Hour } = useClock();
  const { timeZone } = draft;
  const zoneLabel = t('events.fields.timeZone');
  const localTimes =
    timeZone !== zone &&
    !errors.end &&
    describeInOtherZone(draftInstants(draft), zone, timeZone, is24Hour);

  return (
    <>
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
