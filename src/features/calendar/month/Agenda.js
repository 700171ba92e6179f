/** @jsxImportSource react */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useEventColors } from '../../../hooks/queries/labels';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { useTabBarClearance, useTabBarTop } from '../../../hooks/useLayout';
import { useOpen } from '../../../hooks/useOpen';
import { useClockStore } from '../../../store/clockStore';
import { isFinished } from '../../../utils/isFinished';
import AgendaEnd from './AgendaEnd';
import AgendaRow from './AgendaRow';
import { useAgendaRows } from './useAgendaRows';
import { WINDOWING } from './windowing';

const USUAL_ROW_HEIGHT = 48;
// Each step of scrolling adds more rows than it passes.
const STEP = { height: 800, rows: 30 };

// Rows are known by their position, so a page turn rewrites them and builds few.
const keyOf = (_, index) => String(index);

// The grid counts as the first row. On a phone each pinned heading is measured and drawn again, so
// only a list that is scrolled pins them all. One always is, or the list would lose track of its offset.
const FIRST_HEADING = [1];
const headingsOf = (rows) =>
  rows.flatMap(({ kind }, index) => (kind === 'heading' ? index + 1 : []));

/**
 * What is coming up from the selected day on, under a grid, its `children`, that scrolls away with it.
 * Until it is scrolled, it has one screenful of rows.
 */
export default function Agenda({ place, gridHeight, children }) {
  const { day, focus } = place;
  const styles = SHEETS[useScheme()];
  const open = useOpen();
  const colorOf = useEventColors();
  const { now, today } = useClockStore();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const covered = useTabBarTop();
  const clearance = useTabBarClearance();
  const list = useRef(null);
  const listHeight = useRef(windowHeight);
  const scrolledTo = useRef(0);

  // What the user did to the list holds for as long as its place does.
  const [visit, setVisit] = useState({});
  const { steps = 0, isUnfolded = false } = visit.place === place ? visit : {};

  // The focus is an event that was just saved. It comes into view, even if it was over by then.
  const isFocused = (occurrence) => occurrence.startMinute === focus?.minute;
  const isFolded = (each) =>
    day === today &&
    !isUnfolded &&
    isFinished(each, { now, today }) &&
    !(isFocused(each) && isFinished(each, { now: focus.madeAt, today }));

  const screenful = Math.ceil(Math.max(windowHeight - gridHeight - covered, 1) / USUAL_ROW_HEIGHT);
  const count = screenful + steps * STEP.rows;
  const { rows, end, failed } = useAgendaRows({ day, today, isFolded, count });
  const focused = rows.findLastIndex(
    (row) => row.day === day && row.kind === 'event' && isFocused(row.occurrence),
  );
  const focusBottom = gridHeight + (focused + 1.5) * USUAL_ROW_HEIGHT * fontScale + covered;

  const hasFocus = focused >= 0;
  const scrollToStart = useEffectEvent(() => {
    const offset = hasFocus ? Math.max(0, focusBottom - listHeight.current) : 0;
    if (offset === scrolledTo.current) return;
    // Android would clamp a jump to the rows that it had before.
    list.current.scrollToOffset({ offset, animated: offset > 0 });
  });
  useEffect(() => scrollToStart(), [place, hasFocus]);

  // An empty calendar offers its first steps in place of "No events".
  const shown = end?.isEmpty
    ? rows.filter(({ kind }) => kind !== 'empty')
    : rows.slice(0, Math.max(count, focused + 3));

  function handleScroll({ nativeEvent: { contentOffset } }) {
    scrolledTo.current = contentOffset.y;
    const reached = Math.ceil(contentOffset.y / STEP.height);
    if (reached > steps) setVisit({ place, steps: reached, isUnfolded });
  }

  // A browser gives a covered screen no height.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) listHeight.current = layout.height;
  }

  return (
    <FlatList
      ref={list}
      data={shown}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <AgendaRow
          row={item}
          now={now}
          today={today}
          colorOf={colorOf}
          onOpenEvent={open.event}
          onUnfold={() => setVisit({ place, steps, isUnfolded: true })}
        />
      )}
      ListHeaderComponent={<>{children}</>}
      ListHeaderComponentStyle={styles.grid}
      ListFooterComponent={(end || failed) && <AgendaEnd end={end} failed={failed} />}
      stickyHeaderIndices={steps > 0 ? headingsOf(shown) : FIRST_HEADING}
      initialNumToRender={screenful}
      {...WINDOWING}
      contentContainerStyle={{ minHeight: focusBottom, paddingBottom: clearance }}
      onScroll={handleScroll}
      onLayout={handleLayout}
    />
  );
}

const SHEETS = themedSheets((colors) => ({
  grid: { borderBottomWidth: 1, borderColor: colors.border },
}));
