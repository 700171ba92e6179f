import { ScrollView, View } from 'react-native';
import Chip from '../../../components/ui/Chip';
import { t } from '../../../locales';
import { filterNotesBy, useNoteFilterStore } from '../../../store/noteFilterStore';

export default function CategoryFilter({ categories }) {
  const { categoryId } = useNoteFilterStore();
  return (
    <ScrollView
      horizontal
      className="-mb-2 mt-1"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label={t('noteList.filter')} className="flex-row gap-2 px-4">
        {[{ id: null, name: t('noteList.all') }, ...categories].map(({ id, name, color }) => (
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
