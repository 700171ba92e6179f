import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import ReadError from '../../../components/ui/ReadError';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { useOccurrences } from '../../../hooks/queries/events';
import { useEventColors } from '../../../hooks/queries/labels';
import { useOpenActionCounts } from '../../../hooks/queries/notes';
import { useClock, useNow } from '../../../hooks/useClock';
import { useOpen } from '../../../hooks/useOpen';
import { compareOnDay, occurrenceKey } from '../../../services/occurrences/find';
import { formatDay } from '../../../utils/days';
import { foldSchedule } from './foldSchedule';
import TodayRow from './TodayRow';

export default function TodayCard() {
  const { t } = useTranslation();
  const open = useOpen();
  const { today } = useClock();
  const now = useNow();
  const colorOf = useEventColors();
  const schedule = useOccurrences(today, today, { withNotes: true });
  const occurrences = [...(schedule.data ?? [])].sort(compareOnDay);
  const openCounts = useOpenActionCounts(occurrences).data;
  const { finished, shown, later } = foldSchedule(occurrences, now);
  const [showsFinished, setShowsFinished] = useState(false);
  const [showsLater, setShowsLater] = useState(false);

  const renderRow = (occurrence) => (
    <TodayRow
      key={occurrenceKey(occurrence)}
      occurrence={occurrence}
      day={today}
      color={colorOf(occurrence.event.categoryId)}
      isNow={!occurrence.allDay && occurrence.start <= now && now < occurrence.end}
      openCount={openCounts?.[occurrenceKey(occurrence)] ?? 0}
      open={open}
    />
  );

  function handleShowAll() {
    setShowsFinished(!showsLater);
    setShowsLater(!showsLater);
  }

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
      {schedule.data?.length === 0 && (
        <Txt className="text-sm text-muted">{t('notes.nothingToday')}</Txt>
      )}
      {shown.filter(({ allDay }) => allDay).map(renderRow)}
      {finished.length > 0 && (
        <Tap
          aria-expanded={showsFinished}
          className="flex-row items-center justify-between pr-3"
          onPress={() => setShowsFinished(!showsFinished)}
        >
          <Txt className="text-sm text-muted">
            {t('notes.finished', { count: finished.length })}
          </Txt>
          <Icon name={showsFinished ? 'chevron-up' : 'chevron-down'} size={18} />
        </Tap>
      )}
      {showsFinished && finished.map(renderRow)}
      {shown.filter(({ allDay }) => !allDay).map(renderRow)}
      {showsLater && later.map(renderRow)}
      {later.length > 0 && (
        <Button
          look="plain"
          aria-expanded={showsLater}
          label={
            showsLater ? t('common.showFewer') : t('common.showAll', { count: occurrences.length })
          }
          className="-mb-2"
          onPress={handleShowAll}
        />
      )}
    </View>
  );
}
