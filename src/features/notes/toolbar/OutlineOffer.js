import { View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';

export default function OutlineOffer({ headings, onPress }) {
  const names = headings.map(({ words }) => words).join(' · ');
  return (
    <Tap
      aria-label={`${t('notes.outline')}, ${names}`}
      className="mx-3 mt-2 flex-row items-center gap-2.5 rounded-xl bg-accent-tint px-3 py-1"
      onPress={onPress}
    >
      <Icon name="copy-outline" color="onAccentTint" />
      <View className="flex-1">
        <Txt className="text-sm font-semibold text-on-accent-tint">{t('notes.outline')}</Txt>
        <Txt numberOfLines={1} className="text-xs text-on-accent-tint">
          {names}
        </Txt>
      </View>
    </Tap>
  );
}
