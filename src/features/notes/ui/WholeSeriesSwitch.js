import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../../components/ui/SwitchRow';

export default function WholeSeriesSwitch({ link: { eventId, day, isWholeSeries }, onChange }) {
  const { t } = useTranslation();
  // Switching on and off again returns to the same date, not to the series' next.
  const [ownDay, setOwnDay] = useState(null);

  function handleChange(isOn) {
    if (isOn) setOwnDay(day);
    onChange({ eventId, day: isOn ? undefined : (ownDay ?? day) });
  }

  return (
    <SwitchRow label={t('notes.link.wholeSeries')} value={isWholeSeries} onChange={handleChange} />
  );
}
