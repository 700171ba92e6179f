/** @jsxImportSource react */
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Sheet from '../../../components/ui/Sheet';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { useTabBarClearance } from '../../../hooks/useLayout';
import { shortDate } from '../../../services/wording';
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
  const styles = SHEETS[scheme];
  const clearance = useTabBarClearance();
  const geometry = useTimelineGeometry(dayCount);
  const days = listDays(firstDay, dayCount);
  const blocksByDay = days.map((day) => layoutBlocks(occurrences ?? NOTHING, day, geometry));
  const bars = layoutBars(occurrences ?? NOTHING, days);
  const [more, setMore] = useState(null);

  // The opening position is fixed by the first data, so that a later edit never moves the page.
  const scroller = useRef(null);
  const wanted = openingMinute(blocksByDay, nowMinuteOn(days));
  const [opening, setOpening] = useState(occurrences && wanted);
  if (opening === undefined && occurrences) setOpening(wanted);
  const openingY = (opening ?? wanted) * geometry.minuteHeight;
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
    <View style={styles.page}>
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
        style={styles.hours}
        contentContainerStyle={{ paddingBottom: clearance }}
        contentOffset={{ x: 0, y: openingY }}
        showsVerticalScrollIndicator={false}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={{ height: DAY_MINUTES * geometry.minuteHeight }}>
            <HourRows geometry={geometry} />
            {days.map((day, index) => (
              <DayColumn
                key={day}
                day={day}
                left={geometry.gutter + index * geometry.dayWidth}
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
          <ScrollView contentContainerStyle={styles.list}>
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

const SHEETS = themedSheets((colors) => ({
  page: { flex: 1 },
  hours: { borderTopWidth: 1, borderColor: colors.border },
  list: { paddingHorizontal: 16, paddingVertical: 8 },
}));
