import { ask } from '../../../components/ui/dialog';
import { removeLabel } from '../../../hooks/queries/labels';
import { t } from '../../../locales';
import { countLabelUses } from '../../../services/labels';

export async function confirmLabelDelete(kind, { id, name }) {
  const count = await countLabelUses(kind, id);
  const isConfirmed = await ask({
    title: t('settings.deleteLabel', { name }),
    message: t(kind === 'note' ? 'settings.notesKept' : 'settings.eventsKept', { count }),
    choices: [{ label: t('common.delete'), isDestructive: true }],
  });
  if (isConfirmed) await removeLabel(kind, id);
}
