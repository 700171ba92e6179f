/** @jsxImportSource react */
import { memo, useMemo, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useClock } from '../../../hooks/useClock';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { useAppWidth, useTabBarClearance } from '../../../hooks/useLayout';
import { listDays } from '../../../utils/days';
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
import EdgeMarks from './EdgeMarks';
import HourRows from './HourRows';
import LandingTime from './LandingTime';
import MoreEventsSheet from './MoreEventsSheet';
import NowLine from './NowLine';
import PinnedTitles from './PinnedTitles';
import TouchGrid from '../ui/TouchGrid';

function layoutPage(occurrences, days, geometry) {
  const [first, last] = [days[0], days.at(-1)];
  const own = occurrences?.filter((each) => each.lastDay >= first && each.firstDay <= last) ?? [];
  return {
    bars: layoutBars(own, days),
    blocksByDay: days.map((day) => layoutBlocks(own, day, geometry)),
  };
}

/** The strip and the hours of a week or a day. Until `occurrences` arrive, the hours show without. */
function Timeline({ firstDay, dayCount, occurrences, colorOf, today, hourHeight, focus, actions }) {
  const scheme = useScheme();
  const styles = SHEETS[scheme];
  const clearance = useTabBarClearance();
  const { fontScale } = useWindowDimensions();
  const [pinchedHeight, pinchOver] = usePinch(hourHeight, actions.keepHourHeight);
  const width = useAppWidth();
  // The React Compiler does not keep these, and new ones would redraw every block.
  const { is24Hour } = useClock();
  const geometry = useMemo(
    () => ({ ...measureTimeline(width, dayCount, fontScale, pinchedHeight), is24Hour }),
    [width, dayCount, fontScale, pinchedHeight, is24Hour],
  );
  const days = useMemo(() => listDays(firstDay, dayCount), [firstDay, dayCount]);
  const { bars, blocksByDay } = useMemo(
    () => layoutPage(occurrences, days, geometry),
    [occurrences, days, geometry],
  );
  const isLoaded = occurrences !== undefined;
  const { viewport, scrollProps } = useViewport({
    days,
    blocksByDay,
    isLoaded,
    focus,
    geometry,
  });
  const drag = useTimelineDrag({ days, blocksByDay, geometry, viewport, actions });
  const [more, setMore] = useState(null);

  const gesture = Gesture.Race(
    drag.holdGesture((point) => pickUpBlock(point, days, blocksByDay, geometry)),
    pinchOver(viewport),
  );
  const presses = {
    addEvent: drag.unlessHeld(actions.addEvent),
    openEvent: drag.unlessHeld(actions.openEvent),
    showMore: drag.unlessHeld(setMore),
  };
  const look = { geometry, colorOf, scheme };

  return (
    <>
      {bars.length > 0 && (
        <AllDayStrip bars={bars} days={days} drag={drag} onPress={presses.openEvent} {...look} />
      )}
      <View style={styles.hours}>
        <ScrollView
          contentContainerStyle={{ paddingBottom: clearance }}
          showsVerticalScrollIndicator={false}
          {...scrollProps}
        >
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
              <DragGhost drag={drag} geometry={geometry} />
            </TouchGrid>
          </GestureDetector>
        </ScrollView>
        <PinnedTitles blocksByDay={blocksByDay} viewport={viewport} {...look} />
        <EdgeMarks blocksByDay={blocksByDay} viewport={viewport} {...look} />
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
