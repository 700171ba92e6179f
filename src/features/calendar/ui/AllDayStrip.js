import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { occurrenceKey } from '../../../services/occurrences/find';
import EventBlock from './EventBlock';

const FOLDED_LANES = 2;
const OPEN_LANES = 6.5;
const LANE_HEIGHT = 26;

export default function AllDayStrip({ bars, geometry, colorOf, scheme, onPress }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { gutter, dayWidth, scale } = geometry;
  const laneHeight = LANE_HEIGHT * scale;
  const foldedCount = bars.filter((bar) => bar.lane >= FOLDED_LANES).length;
  const shown = isOpen ? bars : bars.filter((bar) => bar.lane < FOLDED_LANES);
  const lanes = Math.max(...shown.map((bar) => bar.lane)) + 1;

  return (
    <View className="flex-row pb-0.5">
      <View style={{ width: gutter }} className="justify-center">
        {foldedCount > 0 ? (
          <Tap
            aria-label={
              isOpen ? t('calendar.foldAllDay') : t('calendar.moreAllDay', { count: foldedCount })
            }
            aria-expanded={isOpen}
            className="flex-1 items-center"
            onPress={() => setIsOpen(!isOpen)}
          >
            {!isOpen && (
              <Txt maxFontSizeMultiplier={DENSE_FONT_SCALE} className="text-xs font-bold text-link">
                +{foldedCount}
              </Txt>
            )}
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} color="link" />
          </Tap>
        ) : (
          <Txt
            aria-hidden
            maxFontSizeMultiplier={DENSE_FONT_SCALE}
            className="text-center text-[10px] text-muted"
          >
            {t('events.allDay')}
          </Txt>
        )}
      </View>
      <ScrollView style={{ maxHeight: OPEN_LANES * laneHeight }}>
        <View style={{ height: lanes * laneHeight }}>
          {shown.map(({ occurrence, first, last, lane }) => (
            <EventBlock
              key={occurrenceKey(occurrence)}
              occurrence={occurrence}
              color={colorOf(occurrence.event.categoryId)}
              scale={scale}
              scheme={scheme}
              frame={{
                top: lane * laneHeight,
                height: laneHeight - 2,
                left: first * dayWidth + 1,
                width: (last - first + 1) * dayWidth - 3,
              }}
              onPress={onPress}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
