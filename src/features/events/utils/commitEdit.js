import { ask } from '../../../components/ui/dialog';
import { saveEvent } from '../../../hooks/queries/events';
import { t } from '../../../locales';
import { countDroppedEdits } from '../../../services/events';
import { seriesWideChanges } from '../../../services/events/planEdit';
import { askScope } from './askScope';

function chooseScope(before, draft) {
  // An event that stops repeating has no other occurrences to leave alone.
  if (before.recurrence === 'none' || draft.recurrence === 'none') return 'all';
  const shared = seriesWideChanges(before, draft).map((field) => t(`events.fields.${field}`));
  return askScope({
    title: t('events.scope.editTitle'),
    message:
      shared.length > 0 ? t('events.scope.shared', { fields: shared.join(', ') }) : undefined,
  });
}

/** Asks what it must, then saves. Resolves to the occurrence's new target, or null if cancelled. */
export async function commitEdit(target, before, draft) {
  const scope = await chooseScope(before, draft);
  if (!scope) return null;
  const edit = { ...target, draft, scope };
  const count = before.recurrence === 'none' ? 0 : await countDroppedEdits(edit);
  const endsSeries = before.recurrence !== 'none' && draft.recurrence === 'none';
  if (count > 0 || endsSeries) {
    const isConfirmed = await ask({
      title: t(endsSeries ? 'events.drop.endTitle' : 'events.drop.title', { count }),
      message: [
        endsSeries && t('events.drop.endMessage'),
        count > 0 && t('events.drop.message', { count }),
      ]
        .filter(Boolean)
        .join(' '),
      choices: [{ label: t('events.drop.confirm'), isDestructive: true }],
    });
    if (!isConfirmed) return null;
  }
  return saveEvent(edit);
}
