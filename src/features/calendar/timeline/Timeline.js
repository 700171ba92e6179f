/** @jsxImportSource react */
import { memo, useMemo, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useClock } from '../../../hooks/useClock';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { useAppWidth } from '../../../hooks/useLayout';
import { usePinch } from './usePinch';
import { useTimelineDrag } from './useTimelineDrag';
import { useViewport } from './useViewport';
import { pickUpBlock } from './utils/dragRules';
import { layoutBars } from './utils/layoutBars';
import { layoutBlocks } from './utils/layoutBlocks';
import { gridHeight, measureTimeline } from './utils/timelineGeometry';
import AllDayStrip from './AllDayStrip';
import DayColumn from './DayColumn';
import DragGhost from './DragGhost';
import EdgeArrows from './EdgeArrows';
import EdgeCount from './EdgeCount';
import HourRows from './HourRows';
import LandingTime from './LandingTime';
import MoreEventsSheet from './MoreEventsSheet';
import NowLine from './NowLine';
import PinchableScroll from './PinchableScroll';
import PinnedTitles from './PinnedTitles';
import TouchGrid from '../ui/TouchGrid';

const EDGES = ['earlier', 'later'];

function layoutPage(occurrences, days, geometry) {
  const [first, last] = [days[0], days.at(-1)];
  const own = occurrences?.filter((each) => each.lastDay >= first && each.firstDay <= last) ?? [];
  const blocksByDay = days.map((day, dayIndex) => layoutBlocks(own, day, geometry, dayIndex));
  return { bars: layoutBars(own, days), blocksByDay, blocks: blocksByDay.flat() };
}

/** The strip and the hours of a week or a day. Until `occurrences` arrive, the hours show without. */
function Timeline({ days, occurrences, colorOf, today, keptHeight, focus, actions }) {
  const scheme = useScheme();
  const styles = SHEETS[scheme];
  const { fontScale } = useWindowDimensions();
  const { hourHeight, isPinching, pinchOver } = usePinch(keptHeight, actions.keepHourHeight);
  const width = useAppWidth();
  // The React Compiler does not keep these, and new ones would redraw every block.
  const { is24Hour } = useClock();
  const geometry = useMemo(
    () => ({ ...measureTimeline(width, days.length, fontScale, hourHeight), is24Hour }),
    [width, days.length, fontScale, hourHeight, is24Hour],
  );
  const { bars, blocksByDay, blocks } = useMemo(
    () => layoutPage(occurrences, days, geometry),
    [occurrences, days, geometry],
  );
  const isLoaded = occurrences !== undefined;
  const { viewport, scrollProps, covered } = useViewport({
    days,
    blocks,
    isPinching,
    isLoaded,
    focus,
    geometry,
  });
  const drag = useTimelineDrag({ days, blocks, geometry, viewport, actions });
  const [more, setMore] = useState(null);

  const pinch = pinchOver(viewport);
  const gesture = Gesture.Race(
    drag.holdGesture((point) => pickUpBlock(point, days, blocks, geometry)),
    pinch,
  );
  const presses = {
    addEvent: drag.unlessHeld(actions.addEvent),
    openEvent: drag.unlessHeld(actions.openEvent),
    showMore: drag.unlessHeld(setMore),
  };
  const look = { geometry, colorOf, scheme };
  const sight = { blocks, viewport, ...look };

  return (
    <>
      {bars.length > 0 && (
        <AllDayStrip bars={bars} days={days} drag={drag} onPress={presses.openEvent} {...look} />
      )}
      <View style={styles.hours}>
        <PinchableScroll pinch={pinch} {...scrollProps}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <TouchGrid style={{ height: gridHeight(geometry) }}>
              <HourRows {...look} />
              {days.includes(today) && <NowLine dayIndex={days.indexOf(today)} {...look} />}
              {days.map((day, dayIndex) => (
                <DayColumn
                  key={day}
                  day={day}
                  dayIndex={dayIndex}
                  blocks={blocksByDay[dayIndex]}
                  presses={presses}
                  {...look}
                />
              ))}
              {EDGES.map((edge) => (
                <EdgeCount key={edge} edge={edge} {...sight} />
              ))}
              <DragGhost drag={drag} geometry={geometry} />
            </TouchGrid>
          </GestureDetector>
        </PinchableScroll>
        <PinnedTitles {...sight} />
        {days.length > 1 &&
          EDGES.map((edge) => <EdgeArrows key={edge} edge={edge} covered={covered} {...sight} />)}
        <LandingTime drag={drag} days={days} />
      </View>
      {more && (
        <MoreEventsSheet
          {...more}
          colorOf={colorOf}
          onPress={actions.openEvent}
          onClose={() => setMore(null)}
        />
      )}
    </>
  );
}

export default memo(Timeline);

const SHEETS = themedSheets((colors) => ({
  hours: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
}));
