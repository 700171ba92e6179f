import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../components/ui/Chip';
import { hideCategories } from '../../../hooks/queries/calendarFilter';
import { useCategoryFilter } from './useCategoryFilter';

/** Says what the filter hides, so that a hidden event is never taken for a free day. */
export default function FilterNotice({ onPress }) {
  const { t } = useTranslation();
  const { hidden, shown } = useCategoryFilter();
  const label =
    shown.length === 1 && shown[0].id !== null
      ? t('calendar.filter.onlyOne', { name: shown[0].name })
      : t('calendar.filter.hidden', { count: hidden.length, name: hidden[0]?.name });
  return (
    <View className="flex-row gap-2 px-4">
      <View className="shrink">
        <Chip isOn icon="eye-off-outline" label={label} onPress={onPress} />
      </View>
      <Chip label={t('calendar.filter.showAll')} onPress={() => hideCategories([])} />
    </View>
  );
}
