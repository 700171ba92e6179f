import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { useOpen } from '../../../hooks/useOpen';
import { cn } from '../../../utils/cn';
import { pickCalendarFile } from '../../calendarFiles';
import { importBackup } from '../../settings';

// On a shorter screen, icons would push the words under the tab bar.
const MIN_HEIGHT_FOR_ICONS = 700;

/** What a calendar with no events offers. */
export default function FirstSteps() {
  const { t } = useTranslation();
  const open = useOpen();
  const hasIcons = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICONS;
  const steps = [
    { name: 'add', icon: 'add-circle-outline', start: open.newEvent },
    { name: 'import', icon: 'calendar-outline', start: pickCalendarFile },
    { name: 'restore', icon: 'archive-outline', start: importBackup },
  ];
  return (
    <View className="flex-row gap-2 px-4 pt-1">
      {steps.map(({ name, icon, start }) => (
        <Tap
          key={name}
          className={cn(
            'flex-1 items-center gap-1 rounded-xl bg-accent-tint p-2',
            hasIcons && 'justify-start',
          )}
          onPress={() => start()}
        >
          {hasIcons && <Icon name={icon} size={22} color="onAccentTint" />}
          <Txt
            maxFontSizeMultiplier={DENSE_FONT_SCALE}
            className="text-center text-[13px] font-semibold leading-4 text-on-accent-tint"
          >
            {t(`calendar.firstSteps.${name}`)}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}
