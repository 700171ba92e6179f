import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Txt from '../../../components/ui/Txt';
import { DAY_MINUTES, formatMinute } from '../../../utils/days';

/** Shows where a dragged event would land, and the time that it would start. */
export default function DragGhost({ dragStore, geometry: { gutter, dayWidth, minuteHeight } }) {
  const { t } = useTranslation();
  const { held, days, minutes } = useStore(dragStore);
  if (!held) return null;
  const start = (held.occurrence?.startMinute ?? held.top) + minutes + DAY_MINUTES;
  return (
    <View
      pointerEvents="none"
      className="absolute overflow-hidden rounded bg-accent px-1 opacity-90"
      style={{
        top: (held.top + minutes) * minuteHeight,
        height: (held.bottom - held.top) * minuteHeight,
        left: gutter + (held.dayIndex + days) * dayWidth,
        width: dayWidth,
      }}
    >
      <Txt className="text-xs font-bold text-on-accent">{formatMinute(start)}</Txt>
      <Txt className="text-[11px] text-on-accent">{held.occurrence?.title ?? t('events.new')}</Txt>
    </View>
  );
}
