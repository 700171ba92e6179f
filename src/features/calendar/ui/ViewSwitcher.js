import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { VIEWS, useCalendarStore } from '../../../store/calendarStore';
import { cn } from '../../../utils/cn';
import { goToView } from '../moves';

export default function ViewSwitcher() {
  const { t } = useTranslation();
  const view = useCalendarStore((place) => place.view);
  return (
    <View className="flex-1">
      <View className="absolute inset-x-0 inset-y-1 rounded-[10px] bg-input" />
      <View role="tablist" aria-label={t('calendar.view')} className="flex-row">
        {VIEWS.map((name) => (
          <Tap
            key={name}
            role="tab"
            aria-selected={name === view}
            className="flex-1 px-0.5 py-1.5"
            onPress={() => goToView(name)}
          >
            <View
              className={cn(
                'min-h-8 items-center justify-center rounded-lg',
                name === view ? 'bg-card' : 'bg-transparent',
              )}
            >
              <Txt
                maxFontSizeMultiplier={DENSE_FONT_SCALE}
                className={cn('text-[13px] font-semibold', name !== view && 'text-muted-strong')}
              >
                {t(`calendar.views.${name}`)}
              </Txt>
            </View>
          </Tap>
        ))}
      </View>
    </View>
  );
}
