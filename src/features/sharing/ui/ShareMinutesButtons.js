import { Keyboard } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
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
      <Tap
        aria-label={t('sharing.exportPdf')}
        className="w-11 items-center"
        onPress={() => share(true)}
      >
        {/* It stands for an icon, and has an icon's room. */}
        <Txt allowFontScaling={false} className="font-semibold text-link">
          {t('minutes.pdf')}
        </Txt>
      </Tap>
      <IconButton
        icon="share-outline"
        size={22}
        label={t('minutes.shareText')}
        onPress={() => share(false)}
      />
    </>
  );
}
