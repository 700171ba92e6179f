import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LinkedText from '../../../components/domain/LinkedText';
import Button from '../../../components/ui/Button';
import Chip from '../../../components/ui/Chip';
import Icon from '../../../components/ui/Icon';
import Txt from '../../../components/ui/Txt';
import { NO_CATEGORY_COLOR } from '../../../constants/colors';
import { useLabels } from '../../../hooks/queries/labels';
import { useClock } from '../../../hooks/useClock';
import { useOpen } from '../../../hooks/useOpen';
import { describeAllDayReminder, describeReminder } from '../../../services/events/describe';
import { describeRepeat, ruleOf } from '../../../services/occurrences/rule';
import { isSeries } from '../../../services/occurrences/series';
import { describeInOtherZone, describeWhen, shortDate } from '../../../services/wording';
import { keepTimesWhole } from '../utils/keepTimesWhole';

// Past this, a heading at full size would push the time off a small screen.
const LONG_TITLE = 80;
// An invitation's small print must not push the notes out of sight.
const FOLDED_LINES = 6;
const LINE_LENGTH = 40;
const isLong = (text) =>
  text.split('\n').reduce((lines, { length }) => lines + 1 + Math.floor(length / LINE_LENGTH), 0) >
  FOLDED_LINES + 2;
// Teams and Meet draw rules with characters, each of which would fill three lines of a phone.
const DRAWN_RULE = /^[-_:~]{40,}$/gm;

const FACT_TEXT = 'min-w-0 flex-1 text-[15px] leading-[21px]';

export default function EventFacts({ detail: { occurrence, tagIds, reminderOffsets } }) {
  const { t } = useTranslation();
  const { zone, is24Hour } = useClock();
  const open = useOpen();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { event, title, allDay } = occurrence;
  const category = useLabels('event').data?.find(({ id }) => id === event.categoryId);
  const tags = useLabels('tag').data?.filter(({ id }) => tagIds.includes(id)) ?? [];
  const labels = category ? [category, ...tags] : tags;
  const description = event.description.replace(DRAWN_RULE, '').trim();
  const ownZone = event.ownZone ?? event.timeZone;
  const reminders = reminderOffsets
    .map((offset) => (allDay ? describeAllDayReminder(offset, is24Hour) : describeReminder(offset)))
    .join(allDay ? '\n' : ', ');
  const facts = [
    {
      icon: 'globe-outline',
      text: !allDay && describeInOtherZone(occurrence, ownZone, zone, is24Hour),
    },
    { icon: 'repeat', text: isSeries(event) && describeRepeat(event, zone) },
    {
      icon: 'flag-outline',
      text:
        ruleOf(event)?.count &&
        t('repeat.summary.ends', { date: shortDate(event.recurrenceUntil) }),
    },
    { icon: 'location-outline', text: event.location, hasLinks: true },
    { icon: 'notifications-outline', text: reminders || t('events.noReminder') },
    {
      icon: 'reorder-three-outline',
      text: description,
      hasLinks: true,
      lines: isLong(description) && !isUnfolded ? FOLDED_LINES : undefined,
    },
  ].filter(({ text }) => text);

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
            className={title.length > LONG_TITLE ? 'font-bold' : 'text-xl font-extrabold'}
          >
            {title}
          </Txt>
          <Txt aria-live="polite" className="text-[15px] text-muted">
            {keepTimesWhole(describeWhen(occurrence, is24Hour))}
          </Txt>
        </View>
      </View>
      {facts.map(({ icon, text, hasLinks, lines }) => {
        const Words = hasLinks ? LinkedText : Txt;
        return (
          <View key={icon} className="flex-row gap-3">
            <Icon name={icon} />
            {/* Android scrolls selectable text that is cut short. */}
            <Words selectable={!lines} numberOfLines={lines} className={FACT_TEXT}>
              {text}
            </Words>
          </View>
        );
      })}
      {isLong(description) && (
        <Button
          look="plain"
          label={t(isUnfolded ? 'events.readLess' : 'events.readMore')}
          className="-my-3 ml-5 self-start"
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
      {labels.length > 0 && (
        <View className="-mb-1.5 flex-row flex-wrap gap-x-2">
          {labels.map(({ name, color }, index) => (
            <Chip
              key={index}
              label={name}
              color={color}
              icon={color ? undefined : 'pricetag-outline'}
              aria-label={t('events.searchFor', { name })}
              onPress={() => open.eventSearch(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
