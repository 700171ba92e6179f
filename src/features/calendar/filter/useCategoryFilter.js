import { NO_CATEGORY_COLOR } from '../../../constants/colors';
import { useHiddenCategories } from '../../../hooks/queries/calendarFilter';
import { useLabels } from '../../../hooks/queries/labels';
import { t } from '../../../locales';

/** `all` the categories that can be hidden, "Uncategorised" last, and those `hidden` and `shown`. */
export function useCategoryFilter() {
  const hiddenIds = useHiddenCategories().data ?? [];
  const none = { id: null, name: t('calendar.filter.noCategory'), color: NO_CATEGORY_COLOR };
  const all = [...(useLabels('event').data ?? []), none];
  return {
    all,
    hidden: all.filter(({ id }) => hiddenIds.includes(id)),
    shown: all.filter(({ id }) => !hiddenIds.includes(id)),
  };
}
