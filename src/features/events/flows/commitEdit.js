import { ask } from '../../../components/ui/dialog';
import { saveEvent } from '../../../hooks/queries/events';
import { t } from '../../../locales';
import { previewEdit } from '../../../services/events';
import { shortDate, shownTimes } from '../../../services/wording';
import { draftDuration } from '../../../services/events/draft';
import { seriesWideChanges } from '../../../services/events/planEdit';
import { slotOf } from '../../../services/events/shiftSeries';
import { firstDayOf } from '../../../services/occurrences/series';
import { MINUTE_MS, daysBetween } from '../../../utils/days';
import { askScope } from './askScope';

const joinSentences = (sentences) => sentences.filter(Boolean).join(' ') || undefined;

const timesOf = ({ allDay, startMinute }, duration) =>
  shownTimes({ allDay, startMinute, endMinute: startMinute + duration / MINUTE_MS });

// From a date that has its own times, the rest shift to times that the form does not show.
async function describeOtherDates(edit) {
  // Whatever is wrong with that choice is reported if the user makes it.
  const plan = await previewEdit({ ...edit, scope: 'all' }).catch(() => null);
  if (!plan) return null;
  const timesOfSeries = (event) => timesOf(slotOf(event), slotOf(event).duration);
  const times = timesOfSeries(plan.event);
  const isKnown = [timesOfSeries(plan.previous), timesOf(edit.draft, draftDuration(edit.draft))];
  return !isKnown.includes(times) && t('changes.scope.otherDates', { times });
}

async function chooseScope(before, edit) {
  // An event that stops repeating has no other occurrences to leave alone.
  if (before.recurrence === 'none' || edit.draft.recurrence === 'none') return 'all';
  const shared = seriesWideChanges(before, edit.draft).map((field) => t(`events.fields.${field}`));
  return askScope({
    title: t('changes.scope.editTitle'),
    message: joinSentences([
      shared.length > 0 && t('changes.scope.shared', { fields: shared.join(', ') }),
      await describeOtherDates(edit),
    ]),
  });
}

/** Resolves to whether the user accepts what a series would lose. */
async function confirmLosses({ previous, event, dropped, undated }) {
  const endsSeries = event.recurrence === 'none';
  const [oldFirst, newFirst] = [previous, event].map(firstDayOf);
  const isNewRule = event.recurrence !== previous.recurrence;
  const losesYears = event.recurrence === 'yearly' && daysBetween(oldFirst, newFirst) >= 365;
  const startsLater = !endsSeries && ((isNewRule && newFirst > oldFirst) || losesYears);
  const message = joinSentences([
    endsSeries && t('changes.drop.endMessage'),
    startsLater && t('changes.drop.startsLater', { date: shortDate(newFirst) }),
    dropped > 0 && t('changes.drop.message', { count: dropped }),
    undated > 0 && t('changes.drop.undated', { count: undated }),
  ]);
  if (!message) return true;
  return ask({
    title: t(endsSeries ? 'changes.drop.endTitle' : 'changes.drop.title'),
    message,
    choices: [{ label: t('changes.drop.confirm'), isDestructive: true }],
  });
}

/** Asks what it must, then saves. Resolves to the occurrence's new target, or null if cancelled. */
export async function commitEdit(target, before, draft) {
  const scope = await chooseScope(before, { ...target, draft });
  if (!scope) return null;
  const edit = { ...target, draft, scope };
  const plan = before.recurrence !== 'none' && (await previewEdit(edit));
  return !plan || (await confirmLosses(plan)) ? saveEvent(edit) : null;
}
