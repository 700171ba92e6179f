import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import ReadError from '../../../components/ui/ReadError';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { useEventColors } from '../../../hooks/queries/labels';
import { useClock, useNow } from '../../../hooks/useClock';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { occurrenceKey } from '../../../services/occurrences/find';
import { briefDate } from '../../../services/wording';
import ActionRow from '../actions/ActionRow';
import { foldToday } from './foldToday';
import TodayRow from './TodayRow';
import { useTodayRoom } from './useTodayRoom';

const NOTHING = { occurrences: [], actions: [], count: 0 };
const LINE = 'min-h-11 flex-row items-center gap-2 px-4';

/** Today's events and due actions, from the query `schedule`. */
export default function TodayCard({ schedule }) {
  const open = useOpen();
  const { today } = useClock();
  const now = useNow();
  const colorOf = useEventColors();
  const [showsAll, setShowsAll] = useState(false);
  const all = schedule.data ?? NOTHING;
  const { events, actions, finished, isCut } = foldToday(all, now, useTodayRoom());
  const toggle = { 'aria-expanded': showsAll, onPress: () => setShowsAll(!showsAll) };

  return (
    <View
      role="region"
      aria-label={t('noteList.today')}
      className="mx-4 rounded-xl border border-border bg-card pb-1.5"
    >
      <View className={LINE}>
        <Txt role="heading" aria-level={2} className="font-bold">
          {t('noteList.today')}
        </Txt>
        <Txt numberOfLines={1} className="flex-1 text-sm text-muted">
          {briefDate(today)}
        </Txt>
        {isCut && (
          <Tap {...toggle}>
            <Txt className="text-sm font-semibold text-link">
              {showsAll
                ? t('common.showFewer')
                : t('common.showAll', { count: all.occurrences.length + all.actions.length })}
            </Txt>
          </Tap>
        )}
      </View>
      {schedule.isError && <ReadError query={schedule} />}
      {schedule.data?.occurrences.length === 0 && (
        <Txt className="px-4 pb-2 text-sm text-muted">{t('noteList.nothingToday')}</Txt>
      )}
      {finished.length > 0 && (
        <Tap className={LINE} {...toggle}>
          <Txt className="flex-1 text-sm text-muted">
            {t('noteList.finished', { count: finished.length })}
          </Txt>
          <Icon name={showsAll ? 'chevron-up' : 'chevron-down'} size={18} />
        </Tap>
      )}
      <View className="pl-4 pr-1">
        {(showsAll ? all.occurrences : events).map((occurrence) => (
          <TodayRow
            key={occurrenceKey(occurrence)}
            occurrence={occurrence}
            day={today}
            color={colorOf(occurrence.event.categoryId)}
            now={now}
            open={open}
          />
        ))}
      </View>
      <View className="px-1">
        {(showsAll ? all.actions : actions).map((action) => (
          <ActionRow key={action.key} action={action} lines={showsAll ? 2 : 1} />
        ))}
      </View>
      {showsAll && all.count > all.actions.length && (
        <Button
          look="plain"
          label={t('actions.all', { count: all.count })}
          onPress={open.actions}
        />
      )}
    </View>
  );
}
