import { useState } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';
import LinkSheet from './LinkSheet';

export default function LinkedEventRow({ link, onStartPicking, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const name = t('minutes.link.row');
  const when = link?.when ?? t('minutes.link.choose');

  function handlePress() {
    // A sheet's own keyboard would otherwise make this row give way, and the sheet with it.
    onStartPicking();
    setIsOpen(true);
  }

  return (
    <>
      <Tap
        aria-label={[name, link?.title, when].filter(Boolean).join(', ')}
        className="mx-4 flex-row items-center gap-2 rounded-xl bg-input px-3"
        onPress={handlePress}
      >
        <Icon
          name={link ? 'calendar' : 'calendar-outline'}
          size={18}
          color={link ? 'link' : 'mutedStrong'}
        />
        <View className="flex-1">
          <Txt numberOfLines={1} className="text-[13px] font-semibold leading-[18px]">
            {link?.title ?? name}
          </Txt>
          <Txt numberOfLines={1} className="text-xs text-muted-strong">
            {when}
          </Txt>
        </View>
        <Icon name="chevron-down" size={16} color="mutedStrong" />
      </Tap>
      {isOpen && <LinkSheet link={link} {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
