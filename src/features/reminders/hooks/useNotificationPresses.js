import { useEffect } from 'react';
import { destinationsOf } from '../../../hooks/useOpen';
import { useReminderState } from '../../../hooks/useReminderState';
import { t } from '../../../locales';
import { readClock } from '../../../services/clock';
import { loadEventDetail } from '../../../services/events';
import { reminderState } from '../../../services/reminders/state';
import { formatTime } from '../../../services/wording';
import { showError, showToast } from '../../../store/toast';
import { minuteAt } from '../../../utils/zones';

async function followPress(open, { action, ...target }) {
  const { eventId, day } = target;
  if (action === 'actions') {
    open.actions();
  } else if (await loadEventDetail(target, readClock())) {
    await (action === 'notes' ? open.noteFor(target) : open.event(target));
  } else if (await loadEventDetail({ eventId }, readClock())) {
    open.event({ eventId });
    showToast('info', t('events.dateGone'));
  } else {
    open.calendar({ view: 'day', day });
    showToast('info', t('events.gone'));
  }
}

/** A press that starts the app waits here until `navigation` is ready. */
export function useNotificationPresses(navigation) {
  const pressed = useReminderState((state) => state.pressed);
  useEffect(() => {
    if (!navigation || !pressed) return;
    reminderState.setState({ pressed: null });
    followPress(destinationsOf(navigation), pressed).catch((error) =>
      showError(error, t('common.readFailed')),
    );
  }, [navigation, pressed]);

  // On iOS, Snooze opens the app, which should then say why.
  const snoozedUntil = useReminderState((state) => state.snoozedUntil);
  useEffect(() => {
    if (!navigation || !snoozedUntil) return;
    reminderState.setState({ snoozedUntil: null });
    const { now, zone, is24Hour } = readClock();
    const time = formatTime(minuteAt(snoozedUntil, zone), is24Hour);
    if (snoozedUntil > now) showToast('success', t('reminders.snoozed', { time }));
  }, [navigation, snoozedUntil]);
}
