import { ask } from '../../../components/ui/dialog';
import { t } from '../../../locales';

export const confirmNoteDelete = () =>
  ask({
    title: t('notes.delete.title'),
    message: t('notes.delete.message'),
    choices: [{ label: t('common.delete'), isDestructive: true }],
  });
