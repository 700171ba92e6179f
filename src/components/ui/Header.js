import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DENSE_FONT_SCALE } from '../../constants/layout';
import IconButton from './IconButton';
import Txt from './Txt';

/** `onBack` draws a chevron and `onClose` a cross. `children` are the actions on the right. */
export default function Header({ title, onBack, onClose, children }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center border-b border-input px-1">
      <View className="min-w-[88px] flex-1 items-start">
        <IconButton
          icon={onBack ? 'chevron-back' : 'close'}
          label={t(onBack ? 'common.back' : 'common.close')}
          onPress={() => (onBack ?? onClose)()}
        />
      </View>
      <Txt
        role="heading"
        aria-level={1}
        numberOfLines={1}
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        className="shrink font-semibold"
      >
        {title}
      </Txt>
      <View className="min-w-[88px] flex-1 flex-row items-center justify-end">{children}</View>
    </View>
  );
}
