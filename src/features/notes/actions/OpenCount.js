import { useTranslation } from 'react-i18next';
import Txt from '../../../components/ui/Txt';
import { cn } from '../../../utils/cn';

/** "3 open". The control that it belongs to says so to screen readers. */
export default function OpenCount({ count, className }) {
  const { t } = useTranslation();
  return (
    <Txt
      aria-hidden
      className={cn(
        'overflow-hidden rounded-full bg-warning-tint font-bold text-warning',
        className,
      )}
    >
      {t('actions.short', { count })}
    </Txt>
  );
}
