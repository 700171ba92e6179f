import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Chip from '../../../components/ui/Chip';
import { useLabels } from '../../../hooks/queries/labels';
import { filterNotesBy, useNoteFilterStore } from '../../../store/noteFilterStore';

export default function CategoryFilter() {
  const { t } = useTranslation();
  const { categoryId } = useNoteFilterStore();
  const categories = useLabels('note').data ?? [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label={t('notes.filter')} className="flex-row gap-2 px-4 pt-2">
        {[{ id: null, name: t('notes.all') }, ...categories].map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            color={color}
            isOn={id === categoryId}
            onPress={() => filterNotesBy(id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
