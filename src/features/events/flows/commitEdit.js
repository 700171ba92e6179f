import { ask } from '../../../components/ui/dialog';
import { saveEvent } from '../../../hooks/queries/events';
import { t } from '../../../locales';
import { readClock } from '../../../services/clock';
import { previewEdit } from '../../../services/events';
import { offerUndo } from '../../../store/undoStore';
import { describeOutcome } from '../utils/describeOutcome';
import { keepTimesWhole } from '../utils/keepTimesWhole';

async function chooseScope(edit) {
  const outcomes = await previewEdit(edit);
  if (!outcomes) return 'all';
  const clock = readClock();
  return ask({
    title: t('changes.question'),
    choices: outcomes.map((outcome) => ({
      label: t(`changes.scope.${outcome.scope}`),
      detail: keepTimesWhole(describeOutcome(outcome, clock)),
      value: outcome.scope,
    })),
  });
}

/**
 * Asks what it must, saves `{ eventId, day, draft }` and offers Undo. Resolves to the `eventId` and
 * `day` that the date now has, or to null if the user cancelled.
 */
export async function commitEdit(edit, { done = 'changed', onUndone } = {}) {
  const scope = await chooseScope(edit);
  if (!scope) return null;
  const change = await saveEvent({ ...edit, scope });
  offerUndo(t(`changes.done.${done}`), { ...change, undo: () => change.undo().then(onUndone) });
  return change;
}
