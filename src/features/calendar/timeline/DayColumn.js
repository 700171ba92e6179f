/** @jsxImportSource react */
import { StyleSheet } from 'react-native';
import { themedSheets } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { occurrenceKey } from '../../../services/occurrences/find';
import { fullDate } from '../../../services/wording';
import { DAY_MINUTES, isDay } from '../../../utils/days';
import { blockFrame, columnLeft, slotAt, yOf } from './utils/timelineGeometry';
import EventBlock from './EventBlock';
import GridButton from '../ui/GridButton';
import MoreBlock from './MoreBlock';

const ADD_ON = t('calendar.addOn');

/** A day's slots, as one button, and the blocks that lie on them. */
export default function DayColumn({ day, dayIndex, blocks, geometry, colorOf, scheme, presses }) {
  const { minuteHeight, dayWidth } = geometry;

  // A screen reader or a keyboard presses no place, and gets the editor's usual time.
  function handlePressSlots(event) {
    const { locationY, offsetY, detail: clickCount } = event?.nativeEvent ?? {};
    const y = clickCount ? offsetY : locationY;
    presses.addEvent(day, y === undefined ? undefined : slotAt(y / minuteHeight));
  }

  const renderBlock = (block) =>
    block.hidden ? (
      <MoreBlock
        key={`more/${block.top}`}
        name={t('calendar.moreEvents', { count: block.hidden.length })}
        count={block.hidden.length}
        frame={blockFrame(block, geometry)}
        scheme={scheme}
        onPress={() => presses.showMore({ day, occurrences: block.hidden })}
      />
    ) : (
      <EventBlock
        key={occurrenceKey(block.occurrence)}
        block={block}
        color={colorOf(block.occurrence.event.categoryId)}
        geometry={geometry}
        scheme={scheme}
        onPress={presses.openEvent}
      />
    );

  const frame = {
    top: yOf(0, geometry),
    height: DAY_MINUTES * minuteHeight,
    left: columnLeft(dayIndex, geometry),
    width: dayWidth,
  };
  return (
    <>
      {isDay(day) && (
        <GridButton
          name={`${ADD_ON} ${fullDate(day)}`}
          style={[frame, SHEETS[scheme].slots]}
          onPress={handlePressSlots}
        />
      )}
      {blocks.map(renderBlock)}
    </>
  );
}

const SHEETS = themedSheets((colors) => ({
  slots: {
    position: 'absolute',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
