import { ask } from '../../../components/ui/dialog';
import { attempt } from '../../../hooks/queries/client';
import { removeEvent } from '../../../hooks/queries/events';
import { t } from '../../../locales';
import { targetOf } from '../../../services/occurrences/find';
import { isSeries } from '../../../services/occurrences/series';
import { askScope } from './askScope';

/** Resolves to whether the user confirmed and the event is gone. */
export async function confirmDelete(occurrence) {
  const question = { title: t('changes.delete.title'), message: t('changes.delete.message') };
  const scope = await (isSeries(occurrence.event)
    ? askScope({ ...question, isDestructive: true })
    : ask({
        ...question,
        choices: [{ label: t('common.delete'), value: 'all', isDestructive: true }],
      }));
  if (!scope) return false;
  return Boolean(await attempt(removeEvent({ ...targetOf(occurrence), scope }).then(() => true)));
}
