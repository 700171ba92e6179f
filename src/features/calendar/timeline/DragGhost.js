import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';
import { fitText } from './utils/fitText';
import { blockFrame } from './utils/timelineGeometry';

const HANDLE_SIZE = 44;

function hourFrame({ grip, dayIndex, top, bottom }, { days, minutes }, geometry) {
  const moved = { top: grip === 'end' ? top : top + minutes, bottom: bottom + minutes };
  return blockFrame(
    { ...moved, dayIndex: dayIndex + days, left: 0, width: geometry.dayWidth },
    geometry,
  );
}

/** Where what is held would land: a bar if `barFrame(bar, days)` is given, and else a block. */
export default function DragGhost({ drag, geometry, barFrame }) {
  const { held, shift, hasHandle } = useStore(drag.store);
  if (!held || (held.grip === 'bar') !== Boolean(barFrame)) return null;
  const frame = barFrame ? barFrame(held, shift.days) : hourFrame(held, shift, geometry);
  const title = held.occurrence?.title ?? t('events.new');
  const lineHeight = 14 * geometry.scale;
  const lineCount = Math.max(1, Math.floor(frame.height / lineHeight));
  return (
    <>
      <View
        pointerEvents="none"
        className="absolute z-10 overflow-hidden rounded bg-accent pl-1"
        style={frame}
      >
        <Txt
          allowFontScaling={false}
          className="-mr-16 text-left font-semibold text-on-accent"
          style={{ fontSize: 11 * geometry.scale, lineHeight }}
        >
          {fitText(title, (frame.width - 4) / (12 * geometry.scale), lineCount).join('\n')}
        </Txt>
      </View>
      {hasHandle && (
        <GestureDetector gesture={drag.handleGesture()}>
          <View
            testID="resize-handle"
            collapsable={false}
            className="absolute z-10 h-11 w-11 items-center justify-center"
            style={{
              top: frame.top + frame.height - HANDLE_SIZE / 2,
              left: frame.left + (frame.width - HANDLE_SIZE) / 2,
            }}
          >
            <View className="h-2.5 w-7 rounded-full border-2 border-accent bg-on-accent" />
          </View>
        </GestureDetector>
      )}
    </>
  );
}
