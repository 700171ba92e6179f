import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import MonthTitleButton from '../../../components/domain/MonthTitleButton';
import MonthYearPicker from '../../../components/domain/MonthYearPicker';
import IconButton from '../../../components/ui/IconButton';
import Sheet from '../../../components/ui/Sheet';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { useCalendarStore } from '../../../store/calendarStore';
import { toMonthNumber } from '../../../utils/days';
import { goByPages, goToNow, goToPage } from '../moves';
import { pageTitle } from '../utils/pages';

const NARROW_WIDTH = 375;
// Only the week over New Year has a longer one.
const LONG_TITLE = 14;

export default function CalendarToolbar({ weekStart }) {
  const { t } = useTranslation();
  const { view, day } = useCalendarStore();
  const { width, fontScale } = useWindowDimensions();
  const [isJumping, setIsJumping] = useState(false);
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const title = pageTitle(view, day, weekStart, isNarrow);
  const longTitleSize = isNarrow ? 'text-[13px] leading-4' : 'text-lg';

  function handlePick(month) {
    setIsJumping(false);
    goToPage('month', month, weekStart);
  }

  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-1">
      <View className="flex-1 flex-row">
        <MonthTitleButton
          title={title}
          textClassName={`font-extrabold ${title.length > LONG_TITLE ? longTitleSize : 'text-xl'}`}
          onPress={() => setIsJumping(true)}
        />
      </View>
      <Tap className="px-1" onPress={goToNow}>
        <View className="rounded-full bg-accent-tint px-3 py-1.5">
          <Txt
            maxFontSizeMultiplier={DENSE_FONT_SCALE}
            className="text-[11px] font-bold text-on-accent-tint"
          >
            {t('calendar.today')}
          </Txt>
        </View>
      </Tap>
      <IconButton
        icon="chevron-back"
        size={22}
        label={t(`calendar.previous.${view}`)}
        onPress={() => goByPages(-1, weekStart)}
      />
      <IconButton
        icon="chevron-forward"
        size={22}
        label={t(`calendar.next.${view}`)}
        onPress={() => goByPages(1, weekStart)}
      />
      {isJumping && (
        <Sheet title={t('calendar.jump')} onClose={() => setIsJumping(false)}>
          <ScrollView>
            <MonthYearPicker month={toMonthNumber(day)} onPick={handlePick} />
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}
