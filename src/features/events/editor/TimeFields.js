import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../../components/ui/SwitchRow';
import { moveStart, outlastsNight, setAllDay, setEndTime } from '../../../services/events/draft';
import WhenRow from '../pickers/WhenRow';

export default function TimeFields({ draft, errors, change, rows, onUnreadable }) {
  const { t } = useTranslation();
  const { allDay } = draft;
  // The end's date follows its time, until the user picks a date or takes a long event's offer.
  const [keepsEndDay, setKeepsEndDay] = useState(false);

  function moveEnd(current, end) {
    const isLong = current.endDay > current.startDay && outlastsNight(current);
    if (!keepsEndDay && !end.endDay && !isLong) return setEndTime(current, end.endMinute);
    setKeepsEndDay(true);
    return { ...current, ...end };
  }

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

  return (
    <>
      <SwitchRow label={t('events.allDay')} value={allDay} onChange={handleAllDay} />
      <WhenRow label={t('events.starts')} chips={chipsFor('start', moveStart)} rows={rows} />
      <WhenRow
        label={t('events.ends')}
        chips={chipsFor('end', moveEnd)}
        error={errors.end}
        rows={rows}
      />
    </>
  );
}
