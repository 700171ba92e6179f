import { ask } from '../../../components/ui/dialog';
import { attempt } from '../../../hooks/queries/client';
import { removeEvent } from '../../../hooks/queries/events';
import { t } from '../../../locales';
import { previewDelete } from '../../../services/events';
import { targetOf } from '../../../services/occurrences/find';
import { shortDate } from '../../../services/wording';
import { offerUndo } from '../../../store/undoStore';

async function askAndDelete(occurrence) {
  const target = targetOf(occurrence);
  const choices = (await previewDelete(target))?.map((scope) => ({
    label: t(`changes.scope.${scope}`),
    detail: t(`changes.delete.${scope}`, { date: shortDate(occurrence.firstDay) }),
    value: scope,
  })) ?? [{ label: t('common.delete'), value: 'all' }];
  const scope = await ask({
    title: t('changes.delete.title'),
    message: t('changes.delete.message'),
    choices: choices.map((choice) => ({ ...choice, isDestructive: true })),
  });
  if (scope) offerUndo(t('changes.done.deleted'), await removeEvent({ ...target, scope }));
  return scope;
}

/** Resolves to whether the user confirmed and the event is gone. */
export const confirmDelete = async (occurrence) => Boolean(await attempt(askAndDelete(occurrence)));
