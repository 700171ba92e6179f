import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Txt from '../../../components/ui/Txt';
import { NO_CATEGORY_COLOR } from '../../../constants/colors';
import { useLabels } from '../../../hooks/queries/labels';
import { useClock } from '../../../hooks/useClock';
import { describeReminder } from '../../../services/events/describe';
import { describeRepeat } from '../../../services/occurrences/rule';
import { describeInOtherZone, describeWhen } from '../../../services/wording';
import { isSeries } from '../../../services/occurrences/series';

// Past this, a heading at full size would push the time off a small screen.
const LONG_TITLE = 80;

export default function EventFacts({ detail: { occurrence, tagIds, reminderOffsets } }) {
  const { t } = useTranslation();
  const { zone } = useClock();
  const { event } = occurrence;
  const category = useLabels('event').data?.find(({ id }) => id === event.categoryId);
  const tags = useLabels('tag').data?.filter(({ id }) => tagIds.includes(id)) ?? [];
  const facts = [
    ['globe-outline', !occurrence.allDay && describeInOtherZone(occurrence, event.timeZone, zone)],
    ['repeat', isSeries(event) && describeRepeat(event)],
    ['location-outline', event.location],
    [
      'notifications-outline',
      reminderOffsets.map(describeReminder).join(', ') || t('events.noReminder'),
    ],
    ['folder-outline', category?.name],
    ['pricetag-outline', tags.map((tag) => tag.name).join(', ')],
    ['reorder-three-outline', event.description.trim()],
  ].filter(([, text]) => text);

  return (
    <View className="mx-4 mt-4 gap-3 rounded-2xl border border-border bg-card p-4">
      <View className="flex-row gap-3 pb-1">
        <View
          className="w-1.5 rounded-full"
          style={{ backgroundColor: category?.color ?? NO_CATEGORY_COLOR }}
        />
        <View className="flex-1 gap-0.5">
          <Txt
            selectable
            role="heading"
            aria-level={2}
            className={
              occurrence.title.length > LONG_TITLE ? 'font-bold' : 'text-xl font-extrabold'
            }
          >
            {occurrence.title}
          </Txt>
          <Txt className="text-[15px] text-muted">{describeWhen(occurrence)}</Txt>
        </View>
      </View>
      {facts.map(([icon, text]) => (
        <View key={icon} className="flex-row gap-3">
          <Icon name={icon} />
          <Txt selectable className="flex-1 text-[15px] leading-[21px]">
            {text}
          </Txt>
        </View>
      ))}
    </View>
  );
}
