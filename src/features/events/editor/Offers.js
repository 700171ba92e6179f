import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Txt from '../../../components/ui/Txt';
import { announce } from '../../../services/device/screenReader';
import OfferCard from './OfferCard';
import { useOffers } from './useOffers';

const LINE = 'text-[13px] leading-[18px] text-muted';

function Hint() {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 px-5 py-1">
      <Txt numberOfLines={1} className={LINE}>
        {t('editor.offers.hint')}
      </Txt>
      <Txt numberOfLines={1} className={LINE}>
        {t('editor.offers.hintEarlier')}
      </Txt>
    </View>
  );
}

/** The place under a new event's title. Its hint is as high as an offer, so the form stays still. */
export default function Offers({ store }) {
  const { t } = useTranslation();
  const { offers, take } = useOffers(store);
  const hasOffers = offers.length > 0;
  useEffect(() => {
    if (hasOffers) announce(t('editor.offers.shown'));
  }, [hasOffers, t]);

  return hasOffers ? (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('editor.offers.label')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
    >
      {offers.map((offer) => (
        <OfferCard key={offer.id} {...offer} onPress={() => take(offer)} />
      ))}
    </ScrollView>
  ) : (
    <Hint />
  );
}
