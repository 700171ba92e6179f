import { ask } from '../../../components/ui/dialog';
import { removeLabel } from '../../../hooks/queries/labels';
import { t } from '../../../locales';
import { countLabelUses } from '../../../services/labels';

/** `onConfirmed` runs before the write, so that no sheet hides the toast of a failure. */
export async function confirmLabelDelete(kind, { id, name }, onConfirmed) {
  const count = await countLabelUses(kind, id);
  const isConfirmed = await ask({
    title: t('settings.deleteLabel', { name }),
    message: t(kind === 'note' ? 'settings.notesKept' : 'settings.eventsKept', { count }),
    choices: [{ label: t('common.delete'), isDestructive: true }],
  });
  if (!isConfirmed) return;
  onConfirmed();
  await removeLabel(kind, id);
}
