import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../../components/ui/SwitchRow';

export default function WholeSeriesSwitch({ link: { eventId, day, isWholeSeries }, onChange }) {
  const { t } = useTranslation();
  // Switching on and off again returns to the same date, not to the series' next.
  const [ownDay, setOwnDay] = useState(null);
  // So does switching off in a note that was opened from one date's page.
  const visitedDay = useNavigationState(
    ({ routes }) =>
      routes.find(({ name, params }) => name === 'Event' && params.id === eventId)?.params.day,
  );

  function handleChange(isOn) {
    if (isOn) setOwnDay(day);
    onChange({ eventId, day: isOn ? undefined : (ownDay ?? visitedDay ?? day) });
  }

  return (
    <SwitchRow label={t('notes.link.wholeSeries')} value={isWholeSeries} onChange={handleChange} />
  );
}
