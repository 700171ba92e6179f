import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { t } from '../../../locales';

export default function ActionBox({ text, isDone, onPress }) {
  return (
    <Tap
      role="checkbox"
      aria-checked={isDone}
      aria-label={text.trim() || t('actions.blank')}
      disabled={!onPress}
      className="w-11 items-center"
      onPress={onPress}
    >
      <Icon
        name={isDone ? 'checkbox' : 'square-outline'}
        color={isDone ? 'link' : 'muted'}
        size={22}
      />
    </Tap>
  );
}
