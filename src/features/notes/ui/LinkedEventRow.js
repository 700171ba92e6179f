import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import IconButton from '../../../components/ui/IconButton';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import EventPickerSheet from './EventPickerSheet';

export default function LinkedEventRow({ link, onOpen, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <View className="mx-4 flex-row items-center rounded-xl bg-input">
      <Tap
        aria-label={`${t('notes.link.row')}, ${link ? `${link.title}, ${link.when}` : t('notes.link.choose')}`}
        className="flex-1 flex-row items-center gap-2.5 py-1.5 pl-3"
        onPress={() => (link ? onOpen() : setIsPicking(true))}
      >
        <Icon name={link ? 'calendar' : 'calendar-outline'} color={link ? 'link' : 'mutedStrong'} />
        <View className="flex-1">
          {link && <Txt className="text-[11px] text-muted-strong">{t('notes.link.row')}</Txt>}
          <Txt numberOfLines={1} className="text-sm font-semibold">
            {link?.title ?? t('notes.link.row')}
          </Txt>
          <Txt numberOfLines={2} className="text-xs text-muted-strong">
            {link?.when ?? t('notes.link.choose')}
          </Txt>
        </View>
      </Tap>
      {link && (
        <>
          <IconButton
            icon="swap-horizontal"
            size={20}
            color="mutedStrong"
            label={t('notes.link.change')}
            onPress={() => setIsPicking(true)}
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
      {isPicking && <EventPickerSheet onPick={onChange} onClose={() => setIsPicking(false)} />}
    </View>
  );
}
