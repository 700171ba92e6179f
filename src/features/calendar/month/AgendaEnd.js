import { useTranslation } from 'react-i18next';
import ReadError from '../../../components/ui/ReadError';
import Txt from '../../../components/ui/Txt';
import FirstSteps from './FirstSteps';

/** Takes `end` and `failed` from `useAgendaRows`. */
export default function AgendaEnd({ end, failed }) {
  const { t } = useTranslation();
  if (failed) return <ReadError query={failed} />;
  if (end.isEmpty) return <FirstSteps />;
  return <Txt className="px-4 pt-4 text-center text-sm text-muted">{t('calendar.emptyYear')}</Txt>;
}
