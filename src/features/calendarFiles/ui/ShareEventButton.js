import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/ui/IconButton';
import { attempt } from '../../../hooks/queries/client';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { shareEvent } from '../flows/exportFlows';

export default function ShareEventButton({ detail }) {
  const { t } = useTranslation();
  const share = useSingleFlight(() => attempt(shareEvent(detail), t('calendarFiles.exportFailed')));
  return (
    <IconButton
      icon="share-outline"
      color="link"
      size={22}
      label={t('sharing.share')}
      onPress={share}
    />
  );
}
