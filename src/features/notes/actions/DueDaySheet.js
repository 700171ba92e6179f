import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import ScrollBody from '../../../components/ui/ScrollBody';
import Sheet from '../../../components/ui/Sheet';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { briefDate } from '../../../services/wording';
import DayPicker from './DayPicker';
import { useDueChoices } from './useDueChoices';

/** Chooses the day of an `action` in a note of that event. `onPick(dayOrNull)`. */
export default function DueDaySheet({ action, eventId, startsOnDates = false, onPick, onClose }) {
  const { words, due } = action;
  const { today } = useClock();
  const [isPicking, setIsPicking] = useState(startsOnDates);
  // The sheet grows upwards, so the choices that arrive late lie on top and move no other.
  // Words count from today, so last week's "by Friday" would contradict the day that it has.
  const choices = useDueChoices(due ? '' : words, eventId);
  // A search's keyboard would leave the choices no room.
  useEffect(() => Keyboard.dismiss(), []);

  function pick(day) {
    onClose();
    onPick(day);
  }

  return (
    <Sheet title={t('actions.due.title')} onClose={onClose}>
      <ScrollBody clearance={8}>
        <Txt numberOfLines={2} className="mx-4 my-3 text-sm text-muted">
          {words}
        </Txt>
        {isPicking ? (
          <DayPicker firstDay={due ?? today} onPick={pick} onCancel={() => setIsPicking(false)} />
        ) : (
          <>
            {choices.map(({ label, icon, day }) => (
              <Row
                key={label}
                aria-label={`${label}, ${briefDate(day, today)}`}
                label={label}
                leading={<Icon name={icon} color="link" />}
                onPress={() => pick(day)}
              >
                {day === due && <Icon name="checkmark" color="link" />}
                <Txt className="text-muted">{briefDate(day, today)}</Txt>
              </Row>
            ))}
            <Row
              aria-label={t('actions.due.pick')}
              label={t('actions.due.pick')}
              leading={<Icon name="calendar-outline" color="link" />}
              onPress={() => setIsPicking(true)}
            />
            {due && (
              <Button look="danger" label={t('actions.due.clear')} onPress={() => pick(null)} />
            )}
          </>
        )}
      </ScrollBody>
    </Sheet>
  );
}
