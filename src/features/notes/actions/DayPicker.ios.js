import { useState } from 'react';
import Button from '../../../components/ui/Button';
import { t } from '../../../locales';
import { briefDate } from '../../../services/wording';
import { WallPicker } from '../../events';

// The inline calendar also reports each turn of its month and year wheels, so a button confirms.
export default function DayPicker({ firstDay, onPick }) {
  const [day, setDay] = useState(firstDay);
  return (
    <>
      <WallPicker mode="date" value={day} onChange={setDay} />
      <Button
        label={t('actions.due.use', { date: briefDate(day, firstDay) })}
        className="mx-4"
        onPress={() => onPick(day)}
      />
    </>
  );
}
