/** @jsxImportSource react */
import { useState } from 'react';
import { Text, View } from 'react-native';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import ReadError from '../../../components/ui/ReadError';
import Tap from '../../../components/ui/Tap';
import { useEventColors } from '../../../hooks/queries/labels';
import { useClock, useNow } from '../../../hooks/useClock';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { occurrenceKey } from '../../../services/occurrences/find';
import { briefDate } from '../../../services/wording';
import ActionRow from '../actions/ActionRow';
import { foldToday } from './foldToday';
import TodayRow from './TodayRow';
import { useTodayRoom } from './useTodayRoom';

const NOTHING = { occurrences: [], actions: [], count: 0 };

/** Today's events and due actions, from the query `schedule`. */
export default function TodayCard({ schedule }) {
  const styles = SHEETS[useScheme()];
  const open = useOpen();
  const { today } = useClock();
  const now = useNow();
  const colorOf = useEventColors();
  const [showsAll, setShowsAll] = useState(false);
  const all = schedule.data ?? NOTHING;
  const { events, actions, finished, isCut } = foldToday(all, now, useTodayRoom());
  const toggle = { 'aria-expanded': showsAll, onPress: () => setShowsAll(!showsAll) };

  return (
    <View role="region" aria-label={t('noteList.today')} style={styles.card}>
      <View style={styles.line}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {t('noteList.today')}
        </Text>
        <Text numberOfLines={1} style={styles.quiet}>
          {briefDate(today)}
        </Text>
        {isCut && (
          <Tap {...toggle}>
            <Text style={styles.link}>
              {showsAll
                ? t('common.showFewer')
                : t('common.showAll', { count: all.occurrences.length + all.actions.length })}
            </Text>
          </Tap>
        )}
      </View>
      {schedule.isError && <ReadError query={schedule} />}
      {schedule.data?.occurrences.length === 0 && (
        <Text style={styles.nothing}>{t('noteList.nothingToday')}</Text>
      )}
      {finished.length > 0 && (
        <Tap style={styles.line} {...toggle}>
          <Text style={styles.quiet}>{t('noteList.finished', { count: finished.length })}</Text>
          <Icon name={showsAll ? 'chevron-up' : 'chevron-down'} size={18} />
        </Tap>
      )}
      <View style={styles.events}>
        {(showsAll ? all.occurrences : events).map((occurrence) => (
          <TodayRow
            key={occurrenceKey(occurrence)}
            occurrence={occurrence}
            day={today}
            color={colorOf(occurrence.event.categoryId)}
            isNow={!occurrence.allDay && occurrence.start <= now && now < occurrence.end}
            open={open}
          />
        ))}
      </View>
      <View style={styles.actions}>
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

const SMALL = { fontSize: 14, lineHeight: 20 };

const SHEETS = themedSheets((colors) => ({
  card: {
    marginHorizontal: 16,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    paddingHorizontal: 16,
  },
  title: { fontSize: 16, lineHeight: 24, fontWeight: '700', color: colors.ink },
  quiet: { ...SMALL, flex: 1, color: colors.muted },
  link: { ...SMALL, fontWeight: '600', color: colors.link },
  nothing: { ...SMALL, paddingHorizontal: 16, paddingBottom: 8, color: colors.muted },
  events: { paddingLeft: 16, paddingRight: 4 },
  actions: { paddingHorizontal: 4 },
}));
