import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { cn } from '../../../utils/cn';
import { VIEWS } from '../utils/pages';

export default function ViewSwitcher({ view, onChange }) {
  const { t } = useTranslation();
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
            onPress={() => onChange(name)}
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
