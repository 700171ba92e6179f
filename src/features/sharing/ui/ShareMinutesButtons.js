import { Keyboard } from 'react-native';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { t } from '../../../locales';
import { shareMinutes } from '../flows/shareNote';

export default function ShareMinutesButtons({ filter }) {
  const share = useSingleFlight((asPdf) => {
    Keyboard.dismiss();
    return shareMinutes(filter, { asPdf });
  });
  return (
    <>
      <Button
        look="plain"
        label={t('minutes.pdf')}
        aria-label={t('sharing.exportPdf')}
        onPress={() => share(true)}
      />
      <IconButton
        icon="share-outline"
        size={22}
        label={t('minutes.shareText')}
        onPress={() => share(false)}
      />
    </>
  );
}
