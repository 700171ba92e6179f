import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import { useOpen } from '../../../hooks/useOpen';
import FilterNotice from '../filter/FilterNotice';
import FilterSheet from '../filter/FilterSheet';
import { useCategoryFilter } from '../filter/useCategoryFilter';
import ViewSwitcher from './ViewSwitcher';

/** The header's second row: the views, the filter and the search. */
export default function ViewBar() {
  const { t } = useTranslation();
  const open = useOpen();
  const isFiltered = useCategoryFilter().hidden.length > 0;
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <View className="flex-row pl-4 pr-1">
        <ViewSwitcher />
        <IconButton
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          color={isFiltered ? 'link' : 'ink'}
          size={19}
          label={t('calendar.filter.open')}
          className="ml-1"
          onPress={() => setIsChoosing(true)}
        />
        <IconButton
          icon="search"
          size={20}
          label={t('calendar.search')}
          onPress={() => open.eventSearch()}
        />
      </View>
      {isFiltered && <FilterNotice onPress={() => setIsChoosing(true)} />}
      {isChoosing && <FilterSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
