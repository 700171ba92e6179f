import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import ReadError from '../../../components/ui/ReadError';
import Txt from '../../../components/ui/Txt';
import { useOccurrences } from '../../../hooks/queries/events';
import { useEventColors } from '../../../hooks/queries/labels';
import { useClock, useNow } from '../../../hooks/useClock';
import { useOpen } from '../../../hooks/useOpen';
import { compareOnDay, occurrenceKey, targetOf } from '../../../services/occurrences/find';
import { formatDay } from '../../../utils/days';

// A longer list would push every note off the screen.
const MAX_UNFOLDED = 8;
const FOLDED_ROWS = 6;

/** What is all-day, on now or next. Finished events stay only to fill the rows. */
function foldSchedule(occurrences, now) {
  const isOver = ({ allDay, end }) => !allDay && end <= now;
  const ahead = occurrences.filter((each) => !isOver(each));
  const kept = [...ahead, ...occurrences.filter(isOver).reverse()].slice(0, FOLDED_ROWS);
  return occurrences.filter((each) => kept.includes(each));
}

export default function TodayCard() {
  const { t } = useTranslation();
  const open = useOpen();
  const { today } = useClock();
  const now = useNow();
  const colorOf = useEventColors();
  const schedule = useOccurrences(today, today, { withNotes: true });
  const occurrences = schedule.data && [...schedule.data].sort(compareOnDay);
  const [isOpen, setIsOpen] = useState(false);
  const canFold = occurrences?.length > MAX_UNFOLDED;
  const shown = canFold && !isOpen ? foldSchedule(occurrences, now) : occurrences;

  return (
    <View
      role="region"
      aria-label={t('calendar.today')}
      className="mx-4 rounded-xl border border-border bg-card py-3 pl-4 pr-1"
    >
      <View className="flex-row items-baseline justify-between gap-2 pb-1 pr-3">
        <Txt role="heading" aria-level={2} className="font-bold">
          {t('calendar.today')}
        </Txt>
        <Txt className="shrink text-[13px] text-muted">{formatDay(today, 'dddd D MMMM')}</Txt>
      </View>
      {schedule.isError && <ReadError query={schedule} />}
      {occurrences?.length === 0 && (
        <Txt className="text-sm text-muted">{t('notes.nothingToday')}</Txt>
      )}
      {shown?.map((occurrence) => (
        <OccurrenceRow
          key={occurrenceKey(occurrence)}
          occurrence={occurrence}
          day={today}
          color={colorOf(occurrence.event.categoryId)}
          isNow={!occurrence.allDay && occurrence.start <= now && now < occurrence.end}
          onPress={() => open.event(targetOf(occurrence))}
        >
          <IconButton
            icon={occurrence.hasNotes ? 'document-text' : 'create-outline'}
            size={20}
            color="link"
            label={t('notes.takeFor', { title: occurrence.title })}
            onPress={() => open.noteFor(targetOf(occurrence))}
          />
        </OccurrenceRow>
      ))}
      {canFold && (
        <Button
          look="plain"
          aria-expanded={isOpen}
          label={
            isOpen ? t('common.showFewer') : t('common.showAll', { count: occurrences.length })
          }
          className="-mb-2"
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
    </View>
  );
}
