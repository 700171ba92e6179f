import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Button from '../../../components/ui/Button';
import Dot from '../../../components/ui/Dot';
import Icon from '../../../components/ui/Icon';
import Sheet from '../../../components/ui/Sheet';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { hideCategories } from '../../../hooks/queries/calendarFilter';
import { cn } from '../../../utils/cn';
import { toggled } from '../../../utils/toggled';
import { useCategoryFilter } from './useCategoryFilter';

const hide = (categories) => hideCategories(categories.map(({ id }) => id));

export default function FilterSheet({ onClose }) {
  const { t } = useTranslation();
  const { all, hidden } = useCategoryFilter();

  function showOnly(category) {
    hide(toggled(all, category));
    onClose();
  }

  function renderRow(category) {
    const { id, name, color } = category;
    const isShown = !hidden.includes(category);
    return (
      <View key={id} className="ml-4 flex-row items-center border-b border-input pr-1">
        <Tap
          role="checkbox"
          aria-checked={isShown}
          className="min-h-[50px] flex-1 flex-row items-center gap-3"
          onPress={() => hide(toggled(hidden, category))}
        >
          <Icon
            name={isShown ? 'checkbox' : 'square-outline'}
            size={24}
            color={isShown ? 'link' : 'muted'}
          />
          <Dot color={color} />
          <Txt className={cn('flex-1', !isShown && 'text-muted')}>{name}</Txt>
        </Tap>
        <Button
          look="plain"
          label={t('calendar.filter.only')}
          aria-label={t('calendar.filter.showOnly', { name })}
          onPress={() => showOnly(category)}
        />
      </View>
    );
  }

  return (
    <Sheet title={t('calendar.filter.title')} onClose={onClose}>
      <ScrollView>
        {all.length > 1 && all.map(renderRow)}
        <Txt className="p-4 text-[13px] text-muted">
          {t(all.length > 1 ? 'calendar.filter.reach' : 'calendar.filter.empty')}
        </Txt>
      </ScrollView>
    </Sheet>
  );
}
