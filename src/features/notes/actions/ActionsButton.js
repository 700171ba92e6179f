import Badge from '../../../components/ui/Badge';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';

/** Leads to the Actions screen. `count` is how many are due or overdue. */
export default function ActionsButton({ count, onPress }) {
  const title = t('actions.title');
  return (
    <Tap
      aria-label={count > 0 ? `${title}, ${t('actions.dueCount', { count })}` : title}
      className="flex-row items-center gap-1.5 px-4"
      onPress={onPress}
    >
      <Icon name="checkbox-outline" color="link" />
      <Txt className="font-semibold text-link">{title}</Txt>
      {count > 0 && <Badge label={String(count)} />}
    </Tap>
  );
}
