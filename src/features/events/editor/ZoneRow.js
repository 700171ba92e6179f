import { useTranslation } from 'react-i18next';
import { zoneCity } from '../../../services/wording';
import ValueRow from './ValueRow';
import ZoneSheet from './ZoneSheet';

export default function ZoneRow({ draft, change, rows }) {
  const { t } = useTranslation();
  const label = t('events.fields.timeZone');
  return (
    <>
      <ValueRow label={label} value={zoneCity(draft.timeZone)} onPress={() => rows.open(label)} />
      {rows.openName === label && (
        <ZoneSheet
          draft={draft}
          onPick={(timeZone) => change({ timeZone })}
          onClose={() => rows.open(null)}
        />
      )}
    </>
  );
}
