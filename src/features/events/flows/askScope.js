import { ask } from '../../../components/ui/dialog';
import { t } from '../../../locales';

/** Resolves to 'one', 'all', or null if the user cancelled. */
export const askScope = ({ title, message, isDestructive }) =>
  ask({
    title,
    message,
    choices: [
      { label: t('changes.scope.one'), value: 'one', isDestructive },
      { label: t('changes.scope.all'), value: 'all', isDestructive },
    ],
  });
