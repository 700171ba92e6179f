import { useTranslation } from 'react-i18next';
import { messageOf } from '../../store/toast';
import EmptyState from './EmptyState';

/** A failed read must never look like an empty calendar. */
export default function ReadError({ query, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={messageOf(query.error, t('common.readFailed'))}
      action={t('common.retry')}
      onAction={onRetry ?? query.refetch}
    />
  );
}
