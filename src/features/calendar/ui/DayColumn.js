/** @jsxImportSource react */
import { useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { themedSheets } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { fullDate } from '../../../services/wording';
import { occurrenceKey } from '../../../services/occurrences/find';
import { blockFrame, slotAt } from '../utils/timelineGeometry';
import EventBlock from './EventBlock';
import GridButton from './GridButton';
import NowLine from './NowLine';

// A "+N" block can outrun the screen, so its label repeats.
const LABEL_MINUTES = 180;
const labelTops = ({ top, bottom }) =>
  Array.from(
    { length: Math.ceil((bottom - top - 20) / LABEL_MINUTES) },
    (_, index) => index * LABEL_MINUTES + 4,
  );

export default function DayColumn({
  day,
  left,
  isToday,
  blocks,
  geometry,
  colorOf,
  scheme,
  onPressSlot,
  onPressEvent,
  onPressMore,
}) {
  const styles = SHEETS[scheme];
  const touchedY = useRef(undefined);

  // A screen reader or a keyboard presses no place, and gets the editor's usual time.
  function handlePressSlot() {
    onPressSlot(
      day,
      touchedY.current === undefined ? undefined : slotAt(touchedY.current, geometry),
    );
    touchedY.current = undefined;
  }

  return (
    <View style={[styles.column, { left, width: geometry.dayWidth }]}>
      <GridButton
        aria-label={t('calendar.addOn', { date: fullDate(day) })}
        style={styles.slots}
        onPressIn={({ nativeEvent }) => {
          touchedY.current = nativeEvent.locationY ?? nativeEvent.offsetY;
        }}
        onPress={handlePressSlot}
      />
      {blocks.map(({ occurrence, hidden, ...block }) =>
        hidden ? (
          <GridButton
            key={`more/${block.top}`}
            aria-label={t('calendar.moreEvents', { count: hidden.length })}
            style={[styles.more, blockFrame(block, geometry)]}
            onPress={() => onPressMore({ day, occurrences: hidden })}
          >
            {labelTops(block).map((top) => (
              <Text
                key={top}
                allowFontScaling={false}
                style={[styles.moreText, { top: top * geometry.minuteHeight }]}
              >
                +{hidden.length}
              </Text>
            ))}
          </GridButton>
        ) : (
          <EventBlock
            key={occurrenceKey(occurrence)}
            occurrence={occurrence}
            isContinued={block.isContinued}
            frame={blockFrame(block, geometry)}
            color={colorOf(occurrence.event.categoryId)}
            scale={geometry.scale}
            scheme={scheme}
            onPress={onPressEvent}
          />
        ),
      )}
      {isToday && <NowLine minuteHeight={geometry.minuteHeight} />}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  column: { position: 'absolute', top: 0, bottom: 0 },
  slots: {
    ...StyleSheet.absoluteFill,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  more: {
    position: 'absolute',
    alignItems: 'center',
    borderRadius: 4,
    backgroundColor: colors.accentTint,
  },
  moreText: {
    position: 'absolute',
    width: 30,
    textAlign: 'center',
    fontSize: 10,
    fontWeight: '700',
    color: colors.onAccentTint,
  },
}));
