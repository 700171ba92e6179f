import { useTranslation } from 'react-i18next';
import { DENSE_FONT_SCALE } from '../../constants/layout';
import { cn } from '../../utils/cn';
import Icon from '../ui/Icon';
import Tap from '../ui/Tap';
import Txt from '../ui/Txt';

/** A calendar's title, which opens the choice of month and year. */
export default function MonthTitleButton({ title, textClassName, onPress }) {
  const { t } = useTranslation();
  return (
    <Tap
      aria-label={t('calendar.jumpFrom', { title })}
      className="mr-auto shrink flex-row items-center gap-1"
      onPress={onPress}
    >
      <Txt
        numberOfLines={2}
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        className={cn('shrink font-bold', textClassName)}
      >
        {title}
      </Txt>
      <Icon name="chevron-down" size={16} />
    </Tap>
  );
}
