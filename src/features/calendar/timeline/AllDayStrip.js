/** @jsxImportSource react */
import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { occurrenceKey } from '../../../services/occurrences/find';
import { fullDate } from '../../../services/wording';
import { pickUpBar } from './utils/dragRules';
import { foldBars } from './utils/layoutBars';
import { columnLeft } from './utils/timelineGeometry';
import DragGhost from './DragGhost';
import EventBlock from './EventBlock';
import MoreBlock from './MoreBlock';
import TouchGrid from '../ui/TouchGrid';

const FOLDED_LANES = { week: 3, day: 5 };
const OPEN_LANES = 7.5;
// In a week, two lines fit: a bar that has times shows them under its title.
const LANE_HEIGHT = 28.5;

export default function AllDayStrip({ bars, days, geometry, drag, colorOf, scheme, onPress }) {
  const styles = SHEETS[scheme];
  const [wasOpened, setWasOpened] = useState(false);
  const isWeek = days.length > 1;
  const laneHeight = LANE_HEIGHT * geometry.scale;
  const foldedLanes = FOLDED_LANES[isWeek ? 'week' : 'day'];
  const neededLanes = Math.max(...bars.map(({ lane }) => lane)) + 1;
  const isOpen = wasOpened && neededLanes > foldedLanes;
  const lanes = isOpen ? neededLanes : Math.min(neededLanes, foldedLanes);
  const { shown, counts } = foldBars(bars, days.length, lanes);

  const frameOf = ({ first, last, lane }, shift = 0) => ({
    top: lane * laneHeight,
    height: laneHeight - 2,
    left: columnLeft(first + shift, geometry) + 1,
    width: (last - first + 1) * geometry.dayWidth - 1,
  });
  // In the day view a bar has nowhere to go.
  const hold = drag
    .holdGesture((point) => pickUpBar(point, shown, laneHeight, geometry))
    .enabled(isWeek);

  return (
    <View style={styles.strip}>
      <ScrollView style={{ maxHeight: OPEN_LANES * laneHeight }}>
        <GestureDetector gesture={hold} touchAction="pan-y">
          <TouchGrid style={{ height: lanes * laneHeight }}>
            {shown.every(({ occurrence }) => occurrence.allDay) && !isOpen && (
              <Text aria-hidden maxFontSizeMultiplier={DENSE_FONT_SCALE} style={styles.label}>
                {t('events.allDay')}
              </Text>
            )}
            {shown.map((bar) => (
              <EventBlock
                key={occurrenceKey(bar.occurrence)}
                block={bar}
                barFrame={frameOf(bar)}
                color={colorOf(bar.occurrence.event.categoryId)}
                geometry={geometry}
                scheme={scheme}
                onPress={onPress}
              />
            ))}
            {counts.map(
              (count, index) =>
                count > 0 && (
                  <MoreBlock
                    key={days[index]}
                    name={t('calendar.moreAllDay', { count, date: fullDate(days[index]) })}
                    count={count}
                    frame={[frameOf({ first: index, last: index, lane: lanes - 1 }), styles.count]}
                    scheme={scheme}
                    onPress={() => setWasOpened(true)}
                  />
                ),
            )}
            <DragGhost drag={drag} geometry={geometry} barFrame={frameOf} />
          </TouchGrid>
        </GestureDetector>
      </ScrollView>
      {isOpen && (
        <Tap
          aria-label={t('calendar.foldAllDay')}
          style={[styles.fold, { width: geometry.gutter }]}
          onPress={() => setWasOpened(false)}
        >
          <Icon name="chevron-up" size={16} color="link" />
        </Tap>
      )}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  strip: { paddingBottom: 2 },
  label: { paddingLeft: 3, paddingTop: 7, fontSize: 10, color: colors.muted },
  count: { justifyContent: 'center' },
  fold: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
}));
