import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import Txt from '../../../components/ui/Txt';
import { announce } from '../../../services/device/screenReader';
import OfferCard from './OfferCard';
import { useOffers } from './useOffers';

// Three lines of an offer.
const HEIGHT = 52;
// The side margins, and enough of the next offer to show that it is there.
const [MARGINS, PEEK] = [32, 56];

/** The place under a new event's title. Its hint is as high as an offer, so the form stays still. */
export default function Offers({ store }) {
  const { t } = useTranslation();
  const { offers, take } = useOffers(store);
  const hasOffers = offers.length > 0;
  const { width, fontScale } = useWindowDimensions();
  const place = { minHeight: HEIGHT * fontScale };
  const maxWidth = width - MARGINS - (offers.length > 1 ? PEEK : 0);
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
      contentContainerStyle={{ ...place, gap: 8, paddingHorizontal: MARGINS / 2 }}
    >
      {offers.map((offer) => (
        <OfferCard key={offer.id} {...offer} maxWidth={maxWidth} onPress={() => take(offer)} />
      ))}
    </ScrollView>
  ) : (
    <View className="justify-center px-5" style={place}>
      <Txt className="text-[13px] leading-4 text-muted">{t('editor.offers.hint')}</Txt>
    </View>
  );
}
