import { useState } from 'react';
import { ScrollView } from 'react-native';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Sheet from '../../../components/ui/Sheet';
import SwitchRow from '../../../components/ui/SwitchRow';
import { t } from '../../../locales';
import EventPicker from './EventPicker';
import MeetingDates from './MeetingDates';

/**
 * All that can be done with a note's link. The pickers are pages of the one sheet, since iOS
 * cannot open a sheet while another is closing.
 */
export default function LinkSheet({ link, writtenAt, onOpen, onChange, onClose }) {
  const [chosenPage, setPage] = useState(null);
  const page = link ? chosenPage : 'pickEvent';

  const closing = (action) => (value) => {
    onClose();
    action(value);
  };
  const change = closing(onChange);
  // A link to the series holds no date, so the user picks the one that it goes back to.
  const handleSeries = (isOn) => (isOn ? change({ eventId: link.eventId }) : setPage('pickDate'));

  return (
    <Sheet
      isTall={page === 'pickEvent'}
      title={t(`minutes.link.${page ?? 'row'}`)}
      onClose={onClose}
    >
      {page === 'pickEvent' && <EventPicker onPick={change} />}
      {page === 'pickDate' && (
        <MeetingDates eventId={link.eventId} near={writtenAt} onPick={change} />
      )}
      {page === null && (
        <ScrollView>
          <Row
            label={t('minutes.link.openEvent')}
            aria-label={t('minutes.link.openEvent')}
            detail={`${link.title}\n${link.when}`}
            leading={<Icon name="calendar-outline" color="link" />}
            onPress={closing(() => onOpen())}
          />
          {link.isSeries && (
            <SwitchRow
              label={t('minutes.link.wholeSeries')}
              leading={<Icon name="repeat" />}
              value={link.isWholeSeries}
              onChange={handleSeries}
            />
          )}
          <Row
            label={t('minutes.link.change')}
            leading={<Icon name="swap-horizontal" />}
            onPress={() => setPage('pickEvent')}
          />
          <Button look="danger" label={t('minutes.link.clear')} onPress={() => change(null)} />
        </ScrollView>
      )}
    </Sheet>
  );
}
