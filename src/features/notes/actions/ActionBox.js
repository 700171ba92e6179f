import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/ui/IconButton';

export default function ActionBox({ text, isDone, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="checkbox"
      aria-checked={isDone}
      disabled={!onPress}
      label={text.trim() || t('notes.actions.blank')}
      icon={isDone ? 'checkbox' : 'square-outline'}
      color={isDone ? 'link' : 'muted'}
      size={22}
      onPress={onPress}
    />
  );
}
