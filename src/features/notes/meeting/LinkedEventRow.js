import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import IconButton from '../../../components/ui/IconButton';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { cn } from '../../../utils/cn';
import EventPickerSheet from './EventPickerSheet';
import MeetingDateSheet from './MeetingDateSheet';

export default function LinkedEventRow({ link, writtenAt, onOpen, onStartPicking, onChange }) {
  const { t } = useTranslation();
  const [picker, setPicker] = useState(null);
  const isWhole = link?.isWholeSeries;

  function openPicker(kind) {
    // A sheet's own keyboard would otherwise make this row give way, and the sheet with it.
    onStartPicking();
    setPicker(kind);
  }

  // A link to the series holds no date, so the user picks the one that it goes back to.
  const handleSeries = () => (isWhole ? openPicker('date') : onChange({ eventId: link.eventId }));

  return (
    <>
      <View className="mx-4 flex-row items-center rounded-xl bg-input">
        <Tap
          aria-label={`${t('notes.link.row')}, ${link ? `${link.title}, ${link.when}` : t('notes.link.choose')}`}
          className="flex-1 flex-row items-center gap-2 pl-3"
          onPress={() => (link ? onOpen() : openPicker('event'))}
        >
          <Icon
            name={link ? 'calendar' : 'calendar-outline'}
            size={18}
            color={link ? 'link' : 'mutedStrong'}
          />
          <View className="flex-1">
            <Txt numberOfLines={1} className="text-[13px] font-semibold leading-[18px]">
              {link?.title ?? t('notes.link.row')}
            </Txt>
            <Txt numberOfLines={1} className="text-[11px] leading-4 text-muted-strong">
              {link?.when ?? t('notes.link.choose')}
            </Txt>
          </View>
        </Tap>
        {link?.isSeries && (
          <Tap
            role="switch"
            aria-label={t('notes.link.wholeSeries')}
            aria-checked={isWhole}
            className={cn('min-w-11 items-center rounded-xl px-1', isWhole && 'bg-accent')}
            onPress={handleSeries}
          >
            <Icon name="repeat" size={18} color={isWhole ? 'onAccent' : 'mutedStrong'} />
            <Txt
              className={cn(
                'text-[10px] font-medium leading-3',
                isWhole ? 'text-on-accent' : 'text-muted-strong',
              )}
            >
              {t('notes.link.series')}
            </Txt>
          </Tap>
        )}
        {link && (
          <>
            <IconButton
              icon="swap-horizontal"
              size={20}
              color="mutedStrong"
              label={t('notes.link.change')}
              onPress={() => openPicker('event')}
            />
            <IconButton
              icon="close"
              size={20}
              color="mutedStrong"
              label={t('notes.link.clear')}
              onPress={() => onChange(null)}
            />
          </>
        )}
      </View>
      {picker === 'event' && <EventPickerSheet onPick={onChange} onClose={() => setPicker(null)} />}
      {picker === 'date' && link && (
        <MeetingDateSheet
          eventId={link.eventId}
          near={writtenAt}
          onPick={onChange}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}
