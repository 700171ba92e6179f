import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import ReadError from '../../../components/ui/ReadError';
import Txt from '../../../components/ui/Txt';
import { useAgenda } from '../../../hooks/queries/agenda';
import { useEventColors } from '../../../hooks/queries/labels';
import { useTabBarClearance } from '../../../hooks/useLayout';
import { lastTick } from '../../../store/clockStore';
import { minuteAt } from '../../../utils/zones';
import { agendaRows } from './agendaRows';
import AgendaRow from './AgendaRow';

// About what fits under the month.
const FIRST_ROWS = 9;

function startingMinute(day, focus) {
  const { now, zone, today } = lastTick();
  return focus?.minute ?? (day === today ? minuteAt(now, zone) : 0);
}

/** What is coming up, from `day` on. It starts at what is on now or next, or at `focus`. */
export default function Agenda({ day, focus }) {
  const agenda = useAgenda(day);
  const pages = agenda.data?.pages;
  if (agenda.isError) return <ReadError query={agenda} />;
  if (!pages) return null;
  const [{ from }] = pages;
  return (
    <AgendaList
      key={`${from}/${focus?.minute}`}
      pages={pages}
      focus={focus}
      isComplete={!agenda.hasNextPage && !agenda.isPlaceholderData}
      onEndReached={() => agenda.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

function AgendaList({ pages, focus, isComplete, onEndReached }) {
  const { t } = useTranslation();
  const colorOf = useEventColors();
  const clearance = useTabBarClearance();
  const [{ from }] = pages;
  const [fromMinute, setFromMinute] = useState(() => startingMinute(from, focus));
  const occurrences = pages.flatMap((page) => page.occurrences);
  return (
    <FlatList
      data={agendaRows(occurrences, from, fromMinute)}
      renderItem={({ item }) => (
        <AgendaRow row={item} colorOf={colorOf} onShowEarlier={() => setFromMinute(0)} />
      )}
      initialNumToRender={FIRST_ROWS}
      windowSize={3}
      contentContainerStyle={{ paddingHorizontal: 16 }}
      ListFooterComponent={
        <View style={{ paddingBottom: clearance }}>
          {isComplete && (
            <Txt className="pt-4 text-center text-sm text-muted">{t('calendar.emptyYear')}</Txt>
          )}
        </View>
      }
      onEndReached={onEndReached}
    />
  );
}
