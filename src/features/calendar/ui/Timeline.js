import { memo, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Sheet from '../../../components/ui/Sheet';
import { useScheme } from '../../../hooks/useColors';
import { useTabBarClearance } from '../../../hooks/useLayout';
import { shortDate } from '../../../services/events/describe';
import { lastTick } from '../../../store/clockStore';
import { DAY_MINUTES, listDays } from '../../../utils/days';
import { minuteAt } from '../../../utils/zones';
import { useTimelineDrag } from '../hooks/useTimelineDrag';
import { useTimelineGeometry } from '../hooks/useTimelineGeometry';
import { layoutBars, layoutBlocks } from '../utils/layoutBlocks';
import { openingMinute } from '../utils/timelineGeometry';
import AllDayStrip from './AllDayStrip';
import DayColumn from './DayColumn';
import DragGhost from './DragGhost';
import HourRows from './HourRows';
import ScheduleList from './ScheduleList';

const NOTHING = [];

function nowMinuteOn(days) {
  const { now, zone, today } = lastTick();
  return days.includes(today) ? minuteAt(now, zone) : null;
}

/** The strip and the hours of a week or a day. Until `occurrences` arrive, the hours show without. */
function Timeline({ firstDay, dayCount, occurrences, colorOf, today, actions }) {
  const scheme = useScheme();
  const clearance = useTabBarClearance();
  const geometry = useTimelineGeometry(dayCount);
  const days = listDays(firstDay, dayCount);
  const blocksByDay = days.map((day) => layoutBlocks(occurrences ?? NOTHING, day, geometry));
  const bars = layoutBars(occurrences ?? NOTHING, days);
  const [more, setMore] = useState(null);

  // The opening position is fixed by the first data, so that a later edit never moves the page.
  const scroller = useRef(null);
  const [opening, setOpening] = useState(null);
  if (opening === null && occurrences) setOpening(openingMinute(blocksByDay, nowMinuteOn(days)));
  const openingY = (opening ?? openingMinute(NOTHING, nowMinuteOn(days))) * geometry.minuteHeight;
  useLayoutEffect(() => {
    scroller.current.scrollTo({ y: openingY, animated: false });
  }, [openingY]);

  function handleDrop({ occurrence, dayIndex, top }, shift) {
    if (occurrence) return actions.moveEvent(occurrence, shift);
    return actions.addEvent(days[dayIndex + shift.days], top + shift.minutes);
  }
  const { gesture, dragStore } = useTimelineDrag({ blocksByDay, geometry, onDrop: handleDrop });
  const unlessDragging =
    (action) =>
    (...args) =>
      dragStore.getState().held || action(...args);

  return (
    <View className="flex-1">
      {bars.length > 0 && (
        <AllDayStrip
          bars={bars}
          geometry={geometry}
          colorOf={colorOf}
          scheme={scheme}
          onPress={actions.openEvent}
        />
      )}
      <ScrollView
        ref={scroller}
        className="border-t border-border"
        contentContainerStyle={{ paddingBottom: clearance }}
        contentOffset={{ x: 0, y: openingY }}
        showsVerticalScrollIndicator={false}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            style={{
              height: DAY_MINUTES * geometry.minuteHeight,
              flexDirection: 'row',
              paddingLeft: geometry.gutter,
            }}
          >
            <HourRows geometry={geometry} />
            {days.map((day, index) => (
              <DayColumn
                key={day}
                day={day}
                isToday={day === today}
                blocks={blocksByDay[index]}
                geometry={geometry}
                colorOf={colorOf}
                scheme={scheme}
                onPressSlot={unlessDragging(actions.addEvent)}
                onPressEvent={unlessDragging(actions.openEvent)}
                onPressMore={setMore}
              />
            ))}
            <DragGhost dragStore={dragStore} geometry={geometry} />
          </View>
        </GestureDetector>
      </ScrollView>
      {more && (
        <Sheet title={shortDate(more.day)} onClose={() => setMore(null)}>
          <ScrollView contentContainerClassName="px-4 py-2">
            <ScheduleList
              {...more}
              onPress={(occurrence) => {
                setMore(null);
                actions.openEvent(occurrence);
              }}
            />
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}

export default memo(Timeline);
