import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import Page from '../components/ui/Page';
import CalendarToolbar from '../features/calendar/ui/CalendarToolbar';
import MonthView from '../features/calendar/ui/MonthView';
import TimelineView from '../features/calendar/ui/TimelineView';
import ViewSwitcher from '../features/calendar/ui/ViewSwitcher';
import { VIEWS, dayOnPage, pageLimits, pageOf } from '../features/calendar/utils/pages';
import RemindersOffBanner from '../features/reminders/ui/RemindersOffBanner';
import { usePreferences } from '../hooks/queries/settings';
import { useClock } from '../hooks/useClock';
import { captureBackButton } from '../services/device/backButton';
import { clamp } from '../utils/clamp';
import { clampDay, isDay } from '../utils/days';

// The view and the selected day live in the address. With no day there, it is today.
export default function CalendarTabScreen({ navigation, route: { params } }) {
  const { today } = useClock();
  const { weekStart } = usePreferences();
  const view = VIEWS.includes(params?.view) ? params.view : 'month';
  const day = isDay(params?.day) ? params.day : today;
  const index = pageOf(view, day, weekStart);

  const goesBackToMonth = useIsFocused() && view !== 'month';
  useEffect(() => {
    if (!goesBackToMonth) return undefined;
    return captureBackButton(() => navigation.setParams({ view: 'month' }));
  }, [goesBackToMonth, navigation]);

  const turnTo = (kind, page) =>
    navigation.setParams({ view, day: dayOnPage(kind, page, { day, today, weekStart }) });
  const { min, max } = pageLimits(view, weekStart);
  const handlePressDay = (pressed) => navigation.setParams({ view: 'day', day: clampDay(pressed) });
  const Body = view === 'month' ? MonthView : TimelineView;

  return (
    <Page className="bg-card">
      <RemindersOffBanner />
      <CalendarToolbar
        view={view}
        day={day}
        weekStart={weekStart}
        onStep={(step) => turnTo(view, clamp(index + step, min, max))}
        onToday={() => navigation.setParams({ view, day: today })}
        onJump={(month) => turnTo('month', month)}
      />
      <ViewSwitcher view={view} onChange={(next) => navigation.setParams({ view: next, day })} />
      <Body
        key={`${view}/${weekStart}`}
        view={view}
        paging={{ index, min, max, onIndexChange: (page) => turnTo(view, page) }}
        day={day}
        today={today}
        weekStart={weekStart}
        onPressDay={handlePressDay}
      />
    </Page>
  );
}
