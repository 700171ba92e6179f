import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import Chip from '../../../components/ui/Chip';
import SearchField from '../../../components/ui/SearchField';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';
import { describeRange } from '../../../services/notes/minutes';
import RangeSheet from './RangeSheet';

export default function MinutesFilter({ title, range, onSearch, onRange }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const dates = describeRange(range);

  function handlePress() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <View className="px-4 pb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1">
        <Txt numberOfLines={1} className="shrink py-1 text-[20px] font-bold leading-7">
          {title}
        </Txt>
        <Chip
          icon="calendar-outline"
          label={dates}
          aria-label={`${t('minutes.range.title')}, ${dates}`}
          isOn={Boolean(range.from || range.to)}
          onPress={handlePress}
        />
      </View>
      <SearchField label={t('minutes.search')} onSearch={onSearch} />
      {isChoosing && (
        <RangeSheet range={range} onChange={onRange} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}
