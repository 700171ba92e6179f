import { useTranslation } from 'react-i18next';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { draftInstants } from '../../../services/events/draft';
import { describeInOtherZone, zoneCity } from '../../../services/wording';

/** Shows where a valid timed draft's times read differently on the device's clock. */
export default function ZoneNote({ draft }) {
  const { t } = useTranslation();
  const { zone, is24Hour } = useClock();
  const { timeZone } = draft;
  const localTimes =
    timeZone !== zone && describeInOtherZone(draftInstants(draft), zone, timeZone, is24Hour);
  if (!localTimes) return null;
  return (
    <Txt className="px-4 text-[13px] leading-[18px] text-muted">
      {t('events.editedInZone', { city: zoneCity(timeZone), localTimes })}
    </Txt>
  );
}
